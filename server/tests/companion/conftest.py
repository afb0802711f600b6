from dataclasses import replace

import pytest

from tests.support.companion import ScriptedCompanion


@pytest.fixture
def companion(fake_controls):
    return ScriptedCompanion(fake_controls)


@pytest.fixture
def engines(engines, companion):
    return replace(engines, companion=companion)
