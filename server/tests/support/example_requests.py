"""A request that succeeds, for every operation of openapi.json.

A request is built from its operation's schemas. An operation that needs existing state, or values that
its schemas do not describe, has a function in PREPARERS that creates the state and returns the values.
"""

import json
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from urllib.parse import parse_qs, quote, urlsplit
from uuid import uuid4

from dev.fakes.receipt_verifier import RECEIPT_PREFIX
from maju.engines.container import Engines
from tests.support.accounts import link_email, read_code, start_linking
from tests.support.audio import create_speech
from tests.support.openapi import EXAMPLE_TEXT, OPERATIONS, Operation, build_example, build_properties
from tests.support.rooms import create_room, join_room
from tests.support.sync import build_memory
from tests.support.users import SignedInUser

MULTIPART_BOUNDARY = "boundary"
MULTIPART_TYPE = f"multipart/form-data; boundary={MULTIPART_BOUNDARY}"
MULTIPART_START = (
    f'--{MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="plan.txt"\r\n\r\n'
).encode()
MULTIPART_END = f"\r\n--{MULTIPART_BOUNDARY}--\r\n".encode()
RAW_BODIES = {
    "application/octet-stream": create_speech(),
    "multipart/form-data": MULTIPART_START + EXAMPLE_TEXT.encode() + MULTIPART_END,
}


@dataclass(frozen=True)
class Scenario:
    """user is on Plus. create_user is the fixture of that name."""

    user: SignedInUser
    create_user: Callable
    engines: Engines


@dataclass(frozen=True)
class ApiRequest:
    operation: Operation
    user: SignedInUser
    parameters: dict
    body: Any

    def build_url(self):
        path, query = self.operation.path, []
        for name, value in self.parameters.items():
            items = value if isinstance(value, list) else [value]
            texts = [quote(str(item), safe="", errors="surrogatepass") for item in items if item is not None]
            if f"{{{name}}}" in path:
                path = path.replace(f"{{{name}}}", "".join(texts) or "null")
            else:
                query += [f"{name}={text}" for text in texts]
        return f"{path}?{'&'.join(query)}"

    async def send(self, client=None, *, content=None, headers=None):
        """client replaces the user's client, and content the encoded body."""
        media_type = self.operation.media_type or "application/json"
        if content is None and self.operation.media_type:
            content = RAW_BODIES.get(media_type) or json.dumps(self.body)
        content_type = MULTIPART_TYPE if media_type == "multipart/form-data" else media_type
        return await (client or self.user.client).request(
            self.operation.method,
            self.build_url(),
            content=content,
            headers={"Content-Type": content_type, **(headers or {})},
        )


def build_request(operation, user, values):
    body = operation.body_schema and build_example(operation.body_schema, values)
    return ApiRequest(operation, user, build_properties(operation.parameter_schemas, values), body)


async def prepare_request(scenario, operation):
    values = await PREPARERS[operation.id](scenario) if operation.id in PREPARERS else {}
    return build_request(operation, values.pop("sender", scenario.user), values)


async def call_operation(scenario, operation_id):
    response = await (await prepare_request(scenario, OPERATIONS[operation_id])).send()
    assert response.is_success, f"{operation_id}: {response.text}"
    return response


def use_values(**values):
    async def get_values(scenario):
        return dict(values)

    return get_values


def call_first(operation_id, **values):
    async def prepare(scenario):
        await call_operation(scenario, operation_id)
        return dict(values)

    return prepare


async def prepare_guest(scenario):
    guest = await scenario.create_user()
    return {"sender": guest, "refreshToken": guest.refresh_token, "email": f"{uuid4().hex}@example.com"}


async def prepare_email_code(scenario):
    values = await prepare_guest(scenario)
    await start_linking(values["sender"], values["email"])
    return values | {"code": read_code(scenario.engines, values["email"])}


async def prepare_merge(scenario):
    values = await prepare_guest(scenario)
    await link_email(values["sender"], scenario.engines, values["email"])
    return values | {"guestRefreshToken": (await scenario.create_user()).refresh_token}


async def prepare_receipt(scenario):
    return {"receipt": f"{RECEIPT_PREFIX}{scenario.user.id}"}


async def prepare_room(scenario):
    room = await create_room(scenario.user, title=EXAMPLE_TEXT)
    return {"room_id": room["id"], "roomId": room["id"], "code": room["code"], "name": "plan.txt"}


async def prepare_room_visitor(scenario):
    return await prepare_room(scenario) | {"sender": await scenario.create_user()}


async def prepare_room_member(scenario):
    values = await prepare_room(scenario)
    member = await scenario.create_user()
    await join_room(member, values)
    return values | {"user_id": str(member.id)}


async def prepare_departure(scenario):
    values = await prepare_room_visitor(scenario)
    await join_room(values["sender"], values)
    return values


async def prepare_translation(scenario):
    return await prepare_room(scenario) | {"source": "en", "targets": ["ko"], "targetLang": "en"}


async def prepare_room_file(scenario):
    values = await prepare_room(scenario)
    response = await build_request(OPERATIONS["upload_room_file"], scenario.user, values).send()
    return values | {"file_id": response.json()["id"]}


async def prepare_signature(scenario):
    url = (await call_operation(scenario, "get_room_file")).json()["url"]
    return {"signature": parse_qs(urlsplit(url).query)["signature"][0]}


async def prepare_song(scenario):
    return {"song_id": (await call_operation(scenario, "create_song")).json()["id"]}


async def prepare_word(scenario):
    game = (await call_operation(scenario, "start_word_chain")).json()
    return {"text": f"{game['initials'][0]}ast"}


async def prepare_records(scenario):
    return {"collection": "memories", "parentId": None, "records": [build_memory(text=EXAMPLE_TEXT)]}


PREPARERS = {
    **dict.fromkeys(["refresh_token", "revoke_refresh_token", "send_email_code", "delete_me"], prepare_guest),
    "verify_email_code": prepare_email_code,
    "merge_guest": prepare_merge,
    "submit_receipt": prepare_receipt,
    "list_companion_messages": use_values(before=2**40),
    "send_companion_message": use_values(
        image=None,
        text=f"I work at a shipyard. {EXAMPLE_TEXT}",
        lunarOccurrences={str(uuid4()): "2027-02-21"},
    ),
    "extract_memories": call_first("send_companion_message"),
    "start_word_chain": use_values(language="en"),
    **dict.fromkeys(
        ["get_word_chain", "show_word_chain_hint", "give_up_word_chain"], call_first("start_word_chain")
    ),
    "play_chain_word": prepare_word,
    **dict.fromkeys(
        ["get_riddle", "guess_riddle_answer", "show_riddle_hint", "give_up_riddle"],
        call_first("start_riddles"),
    ),
    "start_next_riddle": call_first("give_up_riddle"),
    "create_room": use_values(dialect=None),
    **dict.fromkeys(
        ["get_room", "update_room", "end_room", "update_participant", "transcribe_audio"], prepare_room
    ),
    **dict.fromkeys(["preview_room", "join_room"], prepare_room_visitor),
    "leave_room": prepare_departure,
    "kick_participant": prepare_room_member,
    "translate_text": prepare_translation,
    "upload_room_file": prepare_room,
    **dict.fromkeys(["list_room_files", "get_room_file", "delete_room_file"], prepare_room_file),
    "get_file_content": prepare_signature,
    **dict.fromkeys(["get_song", "delete_song", "retry_song"], prepare_song),
    "push_changes": prepare_records,
}
