"""Builds the OpenAPI document from which the app's API client is generated."""

from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter

from maju.routers import SOCKET_MESSAGE_TYPES


def create_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    schemas = document["components"]["schemas"]
    for name, message_type in SOCKET_MESSAGE_TYPES.items():
        schema = TypeAdapter(message_type).json_schema(ref_template="#/components/schemas/{model}")
        schemas = {**schema.pop("$defs", {}), name: schema, **schemas}
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
