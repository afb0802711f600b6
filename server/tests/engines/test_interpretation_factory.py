import pytest

from dev.settings import DevelopmentSettings
from maju.engines.factory import create_engines
from maju.engines.interpretation_factory import create_speech_to_text


@pytest.mark.parametrize("name", ["stt_url", "llm_url"])
def test_production_requires_the_engine_address(name):
    addresses = {"stt_url": "http://stt.test", "llm_url": "http://llm.test", name: None}
    with pytest.raises(SystemExit, match=name.upper()):
        create_engines(DevelopmentSettings(_env_file=None, **addresses))


def test_overrides_are_read_from_the_environment(monkeypatch):
    monkeypatch.setenv("STT_OVERRIDES", '[{"url": "http://other.test", "languages": ["km"]}]')
    adapter = create_speech_to_text(DevelopmentSettings(_env_file=None, stt_url="http://stt.test"))
    assert not adapter.is_recognition_weak("km")
