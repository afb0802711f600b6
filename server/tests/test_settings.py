from pathlib import Path

import pytest

from maju.settings import Settings, load_settings

EXAMPLE_PATH = Path(__file__).parent.parent / ".env.example"


def test_example_file_lists_every_setting():
    example = EXAMPLE_PATH.read_text(encoding="utf-8")
    assert [name for name in Settings.model_fields if f"{name.upper()}=" not in example] == []


def test_missing_secret_is_named(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("SECRET_KEY", raising=False)
    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings(Settings)
