"""The engines that an entry point hands to the application."""

from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class Engines:
    pass
