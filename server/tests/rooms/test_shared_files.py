import unicodedata
from urllib.parse import quote

import pytest

from maju.rooms.files_router import MAX_FILE_SIZE
from tests.support.rooms import create_room, get_error

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"\r\n\r\n'
PART_END = b"\r\n--boundary--\r\n"


@pytest.fixture
async def host(create_user):
    return await create_user("ko", plan="plus")


@pytest.fixture
def files_path(room):
    return f"/rooms/{room['id']}/files"


async def upload_file(user, files_path, name="plan.pdf", content=b"content"):
    return await user.client.post(files_path, params={"name": name}, files={"file": ("ignored", content)})


async def upload_stream(user, files_path, body):
    return await user.client.post(files_path, params={"name": "a"}, headers=MULTIPART_HEADERS, content=body)


async def list_file_names(user, files_path):
    return [file["name"] for file in (await user.client.get(files_path)).json()["files"]]


def list_stored_paths(settings):
    return list(settings.storage_directory.glob("files/*/*"))


async def test_free_member_shares_a_file_with_the_room(host, member, files_path):
    await upload_file(member, files_path, content=b"\r\n--\x00\xff")
    [file] = (await host.client.get(files_path)).json()["files"]
    assert (file["uploaderName"], (await host.client.get(file["url"])).content) == ("Nok", b"\r\n--\x00\xff")


async def test_upload_is_announced(connect, host, member, files_path):
    client = await connect(host)
    await upload_file(member, files_path)
    assert ((await client.receive_message("file"))["userId"], client.room["fileCount"]) == (str(member.id), 1)


async def test_free_room_refuses_an_upload(user):
    room = await create_room(user)
    assert get_error(await upload_file(user, f"/rooms/{room['id']}/files")) == (403, "plus_required")


@pytest.mark.parametrize("name", ["안전 수칙.pdf", "แผนงาน.xlsx", "نقشہ.png", 'a"b;c%20.txt'])
async def test_name_stays_intact(host, files_path, name):
    file = (await upload_file(host, files_path, name)).json()
    disposition = (await host.client.get(file["url"])).headers["Content-Disposition"]
    assert (file["name"], disposition) == (name, f"attachment; filename*=utf-8''{quote(name)}")


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../a\\b\n.txt", ".._a_b_.txt"),
        ("a\u202egpj.exe", "a_gpj.exe"),
        (unicodedata.normalize("NFD", "도면.pdf"), "도면.pdf"),
    ],
)
async def test_name_is_sanitized(host, files_path, name, expected_name):
    assert (await upload_file(host, files_path, name)).json()["name"] == expected_name


async def test_html_is_never_served_as_a_page(host, files_path):
    file = (await upload_file(host, files_path, "page.html", b"<h1>page</h1>")).json()
    headers = (await host.client.get(file["url"])).headers
    assert (headers["Content-Type"], headers["Content-Disposition"]) == (
        "application/octet-stream",
        'attachment; filename="page.html"',
    )


async def test_file_at_the_size_limit_is_accepted(host, files_path):
    response = await upload_file(host, files_path, content=bytes(MAX_FILE_SIZE))
    assert response.json()["sizeBytes"] == MAX_FILE_SIZE


async def test_oversized_file_leaves_nothing(settings, host, files_path):
    response = await upload_file(host, files_path, content=bytes(MAX_FILE_SIZE + 1))
    assert (get_error(response), list_stored_paths(settings)) == ((413, "file_too_large"), [])


async def test_truncated_upload_leaves_nothing(settings, host, files_path):
    response = await upload_stream(host, files_path, PART_START + b"partial")
    assert (get_error(response), list_stored_paths(settings)) == ((422, "invalid_input"), [])


async def test_upload_reaches_storage_before_it_ends(settings, host, files_path):
    stored_sizes = []

    async def generate_body():
        yield PART_START + bytes(1_000_000)
        stored_sizes.extend(path.stat().st_size for path in list_stored_paths(settings))
        yield PART_END

    await upload_stream(host, files_path, generate_body())
    assert sum(stored_sizes) > 900_000


async def test_kick_during_an_upload_leaves_nothing(settings, host, room, member, files_path):
    async def generate_body():
        yield PART_START + b"content"
        await host.client.delete(f"/rooms/{room['id']}/participants/{member.id}")
        yield PART_END

    response = await upload_stream(member, files_path, generate_body())
    assert (get_error(response), list_stored_paths(settings)) == ((403, "room_kicked"), [])


async def test_outsider_gets_no_file(host, user, files_path):
    file = (await upload_file(host, files_path)).json()
    assert get_error(await user.client.get(f"{files_path}/{file['id']}")) == (404, "not_found")


async def test_file_is_not_reachable_through_another_room(host, user, files_path):
    file = (await upload_file(host, files_path)).json()
    other_room = await create_room(user)
    response = await user.client.get(f"/rooms/{other_room['id']}/files/{file['id']}")
    assert get_error(response) == (404, "not_found")


async def test_kicked_user_gets_no_file(host, room, member, files_path):
    await host.client.delete(f"/rooms/{room['id']}/participants/{member.id}")
    assert get_error(await member.client.get(files_path)) == (403, "room_kicked")


async def test_member_who_left_sees_no_later_file(host, room, member, files_path):
    await upload_file(host, files_path, "before")
    await member.client.post(f"/rooms/{room['id']}/leave")
    await upload_file(host, files_path, "after")
    assert await list_file_names(member, files_path) == ["before"]


async def test_ended_room_refuses_an_upload(host, room, files_path):
    await host.client.post(f"/rooms/{room['id']}/end")
    assert get_error(await upload_file(host, files_path)) == (409, "room_ended")


async def test_host_deletes_any_file(settings, host, member, files_path):
    file = (await upload_file(member, files_path)).json()
    await host.client.delete(f"{files_path}/{file['id']}")
    assert (await list_file_names(member, files_path), list_stored_paths(settings)) == ([], [])


async def test_member_cannot_delete_the_file_of_another(host, member, files_path):
    file = (await upload_file(host, files_path)).json()
    assert get_error(await member.client.delete(f"{files_path}/{file['id']}")) == (403, "host_only")
