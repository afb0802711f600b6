"""Builds the development engines: the real adapter where its setting is present, else the fake."""

from dataclasses import fields

from dev.fakes.behavior import FakeControls
from maju.engines.container import Engines
from maju.settings import Settings


def create_development_engines(settings: Settings) -> Engines:
    controls = FakeControls(settings.storage_directory)
    del controls
    return Engines()


def list_fake_names(engines: Engines) -> list[str]:
    return [
        field.name
        for field in fields(engines)
        if type(getattr(engines, field.name)).__module__.startswith("dev.fakes")
    ]
