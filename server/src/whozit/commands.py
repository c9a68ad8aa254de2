"""The production entry points. Each checks its configuration before it starts anything."""

import json
from functools import partial
from pathlib import Path
from typing import TypeVar

import click
from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsError

from whozit import config
from whozit.api.server import serve_api
from whozit.app import create_routed_app
from whozit.engine.settings import EngineSettings
from whozit.engine.tracking.loading import load_selector, load_tracker
from whozit.engine.tracking.preparation import is_model_prepared
from whozit.jobs.engine_processor import create_engine_processor
from whozit.jobs.scheduler import run_scheduler
from whozit.jobs.worker import run_worker
from whozit.logs import configure_logging
from whozit.migration import migrate_database
from whozit.production import create_production_app

Settings = TypeVar("Settings", bound=BaseSettings)


@click.command()
def migrate() -> None:
    """Migrate the database and create the job queue."""
    settings = _load_settings(config.DatabaseSettings)
    configure_logging(settings.log_level)
    migrate_database(settings)


@click.command()
def serve() -> None:
    """Serve the HTTP API and live status."""
    _check_settings(
        config.ApiSettings,
        config.SmtpSettings,
        config.AppleSettings,
        config.GoogleSettings,
        config.AppStoreSettings,
    )
    settings = config.ApiSettings()
    create_app = partial(
        create_production_app,
        settings,
        config.SmtpSettings(),
        config.AppleSettings(),
        config.GoogleSettings(),
        config.AppStoreSettings(),
        partial(load_selector, _require_model()),
    )
    configure_logging(settings.log_level)
    serve_api(settings, create_app)


@click.command()
def start_worker() -> None:
    """Process queued projects."""
    settings = _load_settings(config.JobSettings)
    engine_settings = _require_model()
    configure_logging(settings.log_level)
    run_worker(settings, lambda: create_engine_processor(load_tracker(engine_settings)))


@click.command()
def start_scheduler() -> None:
    """Recover lost jobs, and purge sources and expired results."""
    settings = _load_settings(config.JobSettings)
    configure_logging(settings.log_level)
    run_scheduler(settings)


@click.command()
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_routed_app().spec, indent=2, sort_keys=True) + "\n")


def _check_settings(*settings_classes: type[BaseSettings]) -> None:
    """Exit with one message that names every missing or invalid variable."""
    problems = []
    for settings_class in settings_classes:
        try:
            settings_class()
        except ValidationError as error:
            prefix = settings_class.model_config.get("env_prefix", "")
            problems += [
                f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()
            ]
        except SettingsError as error:
            problems.append(f"{error}: expected JSON")
    if problems:
        heading = "Invalid configuration; docs/configuration.md describes each variable."
        raise click.ClickException("\n  ".join([heading, *problems]))


def _load_settings(settings_class: type[Settings]) -> Settings:
    _check_settings(settings_class)
    return settings_class()


def _require_model() -> EngineSettings:
    engine_settings = _load_settings(EngineSettings)
    if not is_model_prepared(engine_settings):
        raise click.ClickException("MODEL_DIRECTORY has no model. Run `whozit prepare-model`.")
    return engine_settings
