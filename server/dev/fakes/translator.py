from dev.fakes.behavior import FakeControls
from maju.engines.concurrency import Priority
from maju.engines.translator import TranslationTask


class FakeTranslator:
    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls

    async def translate_sentence(self, task: TranslationTask, priority: Priority) -> str:
        await self._controls.apply_behavior("translator")
        return f"[{task.target}] {task.text}"
