import re

from maju.rooms import codes
from tests.support.rooms import create_room, get_error, get_room, join_room


def script_codes(monkeypatch, *values):
    monkeypatch.setattr(codes, "generate_code", iter(values).__next__)


def test_codes_omit_confusable_characters():
    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{6}", codes.generate_code()) for _ in range(500))


async def test_code_of_an_open_room_is_not_reused(host, room, monkeypatch):
    script_codes(monkeypatch, room["code"], "K7MQ4X")
    assert (await create_room(host))["code"] == "K7MQ4X"


async def test_code_of_an_ended_room_can_be_reused(host, room, monkeypatch):
    await host.client.post(f"/rooms/{room['id']}/end")
    script_codes(monkeypatch, room["code"])
    assert (await create_room(host))["code"] == room["code"]


async def test_replacement_code_skips_a_code_in_use(host, room, member, monkeypatch):
    script_codes(monkeypatch, (await create_room(host))["code"], "K7MQ4X")
    await host.client.delete(f"/rooms/{room['id']}/participants/{member.id}")
    assert (await get_room(host, room))["code"] == "K7MQ4X"


async def test_code_tolerates_lower_case_and_spaces(user, room):
    response = await join_room(user, room, code=f" {room['code'][:3]} {room['code'][3:]}".lower())
    assert response.json()["id"] == room["id"]


async def test_only_the_host_receives_the_code(room, member):
    assert (await get_room(member, room))["code"] is None


async def test_preview_names_the_room_and_its_host(user, room):
    response = await user.client.post("/rooms/preview", json={"code": room["code"]})
    assert response.json() == {
        "title": "Safety meeting",
        "type": "group",
        "hostName": "민수",
        "hostPlan": "free",
        "languages": ["ko"],
    }


async def test_guessing_blocks_even_the_correct_code(user, room):
    for _ in range(codes.FAILED_CODES.per_subject):
        response = await user.client.post("/rooms/preview", json={"code": "000000"})
        assert get_error(response) == (404, "room_code_unknown")
    assert get_error(await join_room(user, room)) == (429, "rate_limited")
