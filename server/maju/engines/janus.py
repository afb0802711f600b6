"""CallMedia on a Janus VideoRoom with string_ids. Clients never reach Janus's API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from maju.engines.call_media import (
    ConnectionRole,
    IceCandidate,
    MediaConnected,
    MediaEvent,
    PublisherAnswer,
    SpeakingChanged,
    SubscriberOffer,
)
from maju.engines.errors import EngineError
from maju.engines.janus_connection import (
    JanusConnection,
    JanusMessage,
    connect_to_janus,
    convert_malformed_replies,
)
from maju.settings import Settings

ROOM_EXISTS_ERROR = 427
NO_SUCH_FEED_ERROR = 428

ROOM_OPTIONS: JanusMessage = {
    "is_private": True,
    "require_pvtid": True,
    # Twice the largest room: a reconnecting member briefly has two sessions.
    "publishers": 40,
    "bitrate": 300_000,
    "bitrate_cap": True,
    "opus_fec": True,
    # A member is speaking when 25 packets (0.5 s) average above -50 dBov.
    "audiolevel_event": True,
    "audio_active_packets": 25,
    "audio_level_average": 50,
}


def get_plugin_data(message: JanusMessage, ignored_error_code: int | None = None) -> JanusMessage:
    data: JanusMessage = message.get("plugindata", {}).get("data", {})
    if data.get("error_code") not in (None, ignored_error_code):
        raise EngineError(f"Janus VideoRoom returned error {data['error_code']}")
    return data


def create_plugin_message(handle_id: int, body: JanusMessage, **fields: object) -> JanusMessage:
    return {"janus": "message", "handle_id": handle_id, "body": body, **fields}


def convert_to_event(
    message: JanusMessage, data: JanusMessage, publisher_handle_id: int
) -> MediaEvent | None:
    description = message.get("jsep")
    if description and description["type"] == "answer":
        return PublisherAnswer(type="publisherAnswer", sdp=description["sdp"])
    if description:
        member_ids = {stream["mid"]: stream["feed_id"] for stream in data["streams"] if stream.get("active")}
        return SubscriberOffer(type="subscriberOffer", sdp=description["sdp"], member_ids_by_mid=member_ids)
    if message["janus"] == "webrtcup" and message["sender"] == publisher_handle_id:
        return MediaConnected(type="mediaConnected")
    if data.get("videoroom") in ("talking", "stopped-talking"):
        return SpeakingChanged(
            type="speaking", member_id=data["id"], is_speaking=data["videoroom"] == "talking"
        )
    return None


class JanusMediaSession:
    def __init__(
        self, connection: JanusConnection, handle_ids: dict[ConnectionRole, int], join_result: JanusMessage
    ) -> None:
        self._connection = connection
        self._handle_ids = handle_ids
        self._join_result = join_result
        self._has_subscribed = False

    async def publish_offer(self, sdp: str) -> None:
        await self._send_request("publisher", {"request": "publish"}, jsep={"type": "offer", "sdp": sdp})

    async def answer_offer(self, sdp: str) -> None:
        await self._send_request("subscriber", {"request": "start"}, jsep={"type": "answer", "sdp": sdp})

    async def add_candidate(self, role: ConnectionRole, candidate: IceCandidate) -> None:
        await self._connection.send_message(
            {"janus": "trickle", "handle_id": self._handle_ids[role], "candidate": candidate.model_dump()}
        )

    async def receive_events(self) -> AsyncIterator[MediaEvent]:
        with convert_malformed_replies():
            await self._subscribe_to_publishers(self._join_result)
            while True:
                message = await self._connection.receive_message()
                # A publisher may leave between its announcement and our subscription.
                data = get_plugin_data(message, ignored_error_code=NO_SUCH_FEED_ERROR)
                if (
                    message["janus"] in ("hangup", "detached", "timeout")
                    or data.get("videoroom") == "destroyed"
                ):
                    raise EngineError(f"Janus ended the session with {message['janus']}")
                await self._subscribe_to_publishers(data)
                if event := convert_to_event(message, data, self._handle_ids["publisher"]):
                    yield event

    async def _subscribe_to_publishers(self, data: JanusMessage) -> None:
        """One request per publisher, so that one who has left does not fail the others."""
        for publisher in data.get("publishers", []):
            body: JanusMessage = {"request": "subscribe", "streams": [{"feed": publisher["id"]}]}
            if not self._has_subscribed:
                room_id, private_id = self._join_result["room"], self._join_result["private_id"]
                body.update(request="join", ptype="subscriber", room=room_id, private_id=private_id)
                self._has_subscribed = True
            await self._send_request("subscriber", body)

    async def _send_request(self, role: ConnectionRole, body: JanusMessage, **fields: object) -> None:
        await self._connection.send_message(create_plugin_message(self._handle_ids[role], body, **fields))


async def join_as_publisher(connection: JanusConnection, call_id: UUID, member_id: UUID) -> JanusMediaSession:
    handle_ids: dict[ConnectionRole, int] = {
        "publisher": await connection.attach_handle(),
        "subscriber": await connection.attach_handle(),
    }
    create_body = {"request": "create", "room": str(call_id), **ROOM_OPTIONS}
    reply = await connection.request_reply(create_plugin_message(handle_ids["publisher"], create_body))
    get_plugin_data(reply, ignored_error_code=ROOM_EXISTS_ERROR)
    join_body = {"request": "join", "ptype": "publisher", "room": str(call_id), "id": str(member_id)}
    reply = await connection.request_reply(create_plugin_message(handle_ids["publisher"], join_body))
    return JanusMediaSession(connection, handle_ids, get_plugin_data(reply))


class JanusCallMedia:
    def __init__(self, url: str, api_secret: str | None) -> None:
        self._url = url
        self._api_secret = api_secret

    @asynccontextmanager
    async def open_session(self, call_id: UUID, member_id: UUID) -> AsyncIterator[JanusMediaSession]:
        async with connect_to_janus(self._url, self._api_secret) as connection:
            with convert_malformed_replies():
                session = await join_as_publisher(connection, call_id, member_id)
            yield session

    async def close_call(self, call_id: UUID) -> None:
        async with connect_to_janus(self._url, self._api_secret) as connection:
            with convert_malformed_replies():
                body = {"request": "destroy", "room": str(call_id)}
                await connection.request_reply(create_plugin_message(await connection.attach_handle(), body))


def create_call_media(settings: Settings) -> JanusCallMedia | None:
    api_secret = settings.janus_api_secret.get_secret_value() if settings.janus_api_secret else None
    return JanusCallMedia(settings.janus_url, api_secret) if settings.janus_url else None
