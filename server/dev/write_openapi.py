"""Writes server/openapi.json."""

import json
from pathlib import Path

from dev.engines import create_development_engines
from dev.settings import DevelopmentSettings
from maju.app import create_app
from maju.openapi import create_openapi_document

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    settings = DevelopmentSettings()
    document = create_openapi_document(create_app(settings, create_development_engines(settings)))
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
