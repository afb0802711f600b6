from collections.abc import Sequence

from dev.fakes.behavior import FakeControls
from maju.engines.summarizer import Summary
from maju.languages import LanguageCode

FIXED_SUMMARY = Summary(
    "Two welds on block three need rework before Thursday’s inspection. The crane is booked for 10:00.",
    ["Redo the two marked welds", "Send photos to the inspector"],
)


class FakeSummarizer:
    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls

    async def summarize_transcript(self, lines: Sequence[str], language: LanguageCode) -> Summary:
        await self._controls.apply_behavior("summarizer")
        return FIXED_SUMMARY
