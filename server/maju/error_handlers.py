"""Converts every failure to a {code, message} response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from maju.errors import ApiError

MAX_REPORTED_PROBLEM_COUNT = 5
DATABASE_ERRORS = (OperationalError, PoolTimeoutError)

logger = logging.getLogger(__name__)


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_PROBLEM_COUNT]
        ]
        # A location can be a dictionary key from the request, so it may hold a lone surrogate.
        message = "; ".join(problems).encode(errors="replace").decode()
        return create_error_response(422, "invalid_input", message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = "body_too_large" if error.status_code == 413 else HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
        return create_error_response(400, "bad_request", "the client disconnected before the body ended")

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("database unavailable", exc_info=error)
        return create_error_response(503, "server_unavailable", "the database is unavailable")

    for error_type in DATABASE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)


class ErrorFormatMiddleware:
    """Formats the two failures that bypass exception handlers: the body limiter's 413, and a crash."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        has_started = is_replaced = False

        async def send_formatted(message: Message) -> None:
            nonlocal has_started, is_replaced
            if message["type"] == "http.response.start":
                has_started = True
                is_json = Headers(raw=message["headers"]).get("content-type") == "application/json"
                is_replaced = message["status"] == 413 and not is_json
                if is_replaced:
                    response = create_error_response(413, "body_too_large", "body exceeds the route's limit")
                    await response(scope, receive, send)
            if not is_replaced:
                await send(message)

        try:
            await self.app(scope, receive, send_formatted)
        except Exception:
            logger.exception("unhandled error")
            if not has_started:
                await create_error_response(500, "server_error", "unhandled error")(scope, receive, send)
