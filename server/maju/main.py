"""Production entry: python -m maju.main {migrate,api,worker}."""

import argparse

from maju.app import create_app, run_api
from maju.engines.factory import create_engines
from maju.jobs.queue import declare_job_queue
from maju.jobs.worker import run_worker
from maju.migrations import migrate_database
from maju.settings import Settings, load_settings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=["migrate", "api", "worker"])
    command = parser.parse_args().command
    settings = load_settings(Settings)
    if command == "migrate":
        migrate_database(settings.database_url)
        declare_job_queue(settings)
    elif command == "api":
        run_api(create_app(settings, create_engines(settings)), settings)
    else:
        run_worker(settings, create_engines(settings))


if __name__ == "__main__":
    main()
