"""Development entry: python -m dev.main {migrate,drop,api,worker}."""

import argparse

from dev.databases import create_database_if_missing, drop_database
from dev.engines import create_development_engines
from dev.router import router
from dev.settings import DevelopmentSettings
from maju.app import create_app, run_api
from maju.jobs.queue import declare_job_queue
from maju.jobs.worker import run_worker
from maju.migrations import migrate_database
from maju.settings import load_settings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=["migrate", "drop", "api", "worker"])
    command = parser.parse_args().command
    settings = load_settings(DevelopmentSettings)
    if command == "migrate":
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
        declare_job_queue(settings)
    elif command == "drop":
        drop_database(settings.database_url)
    elif command == "api":
        app = create_app(settings, create_development_engines(settings))
        app.include_router(router)
        run_api(app, settings)
    else:
        run_worker(settings, create_development_engines(settings))


if __name__ == "__main__":
    main()
