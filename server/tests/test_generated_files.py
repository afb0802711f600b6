import sys

from alembic import command
from alembic.config import Config

from dev.write_openapi import OPENAPI_PATH, render_openapi
from maju.migrations import ALEMBIC_CONFIG_PATH


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi(), "run: npm run generate:api"


def test_migrations_match_the_models(database_url, capsys):
    command.check(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}, stdout=sys.stdout))
    assert "No new upgrade operations" in capsys.readouterr().out
