"""Builds the production adapters from settings."""

from maju.engines.container import Engines
from maju.settings import Settings


def create_engines(settings: Settings) -> Engines:
    return Engines()
