"""Sets a fake to delay, time out or refuse, for one user or for everyone."""

import asyncio
from pathlib import Path
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from maju.engines.errors import EngineError, EngineTimeoutError
from maju.logs import get_trace
from maju.schemas import ApiModel

EVERYONE = "everyone"


class FakeBehavior(ApiModel):
    """The fake waits delay_ms, then has the given outcome."""

    outcome: Literal["succeed", "timeout", "refuse"] = "succeed"
    delay_ms: int = Field(default=0, ge=0)


class FakeControls:
    """Behaviors are files, because the API and the worker are separate processes."""

    def __init__(self, storage_directory: Path) -> None:
        self._directory = storage_directory / "fake_behaviors"

    def set_behavior(self, engine_name: str, behavior: FakeBehavior, user_id: UUID | None = None) -> None:
        """engine_name is a field name of Engines."""
        self._directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self._directory / uuid4().hex
        temporary_path.write_text(behavior.model_dump_json())
        temporary_path.replace(self._get_path(engine_name, user_id))

    def get_behavior(self, engine_name: str) -> FakeBehavior:
        for user_id in (get_trace().user_id, None):
            path = self._get_path(engine_name, user_id)
            if path.exists():
                return FakeBehavior.model_validate_json(path.read_text())
        return FakeBehavior()

    async def apply_behavior(self, engine_name: str) -> None:
        """Each fake calls this before it answers."""
        behavior = self.get_behavior(engine_name)
        await asyncio.sleep(behavior.delay_ms / 1000)
        if behavior.outcome == "timeout":
            raise EngineTimeoutError(f"fake {engine_name} is set to time out")
        if behavior.outcome == "refuse":
            raise EngineError(f"fake {engine_name} is set to refuse")

    def _get_path(self, engine_name: str, user_id: UUID | None) -> Path:
        return self._directory / f"{engine_name}.{user_id or EVERYONE}.json"
