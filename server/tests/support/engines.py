"""Engine clients on in-process transports."""

import json
from email import message_from_bytes

import httpx

from maju.engines.chat_client import ChatClient
from maju.engines.engine_client import EngineClient


def create_engine_client(handle_request, concurrency=2):
    return EngineClient("http://engine.test/", concurrency, transport=httpx.MockTransport(handle_request))


def parse_form_parts(request):
    """Return the parts of a multipart request as bytes, by name."""
    header = f"Content-Type: {request.headers['content-type']}\r\n\r\n".encode()
    parts = message_from_bytes(header + request.content).get_payload()
    return {
        part.get_param("name", header="content-disposition"): part.get_payload(decode=True) for part in parts
    }


def parse_request_fields(request):
    """Return the JSON body of a request, or its multipart fields without the file."""
    if request.headers["content-type"] == "application/json":
        return json.loads(request.content)
    return {name: value.decode() for name, value in parse_form_parts(request).items() if name != "file"}


class ScriptedChatServer:
    """Answers with replies in order, and then repeats the last."""

    def __init__(self, *replies, context_tokens=8_192):
        self.requests = []
        self.client = ChatClient(create_engine_client(self._handle_request), "model", context_tokens, True)
        self._replies = replies

    def _handle_request(self, request):
        reply = self._replies[min(len(self.requests), len(self._replies) - 1)]
        self.requests.append(parse_request_fields(request))
        return httpx.Response(
            200, json={"choices": [{"message": {"content": reply}, "finish_reason": "stop"}]}
        )
