"""The development server's command: `python -m dev`."""

import secrets
import signal
import socket
from multiprocessing.connection import wait
from pathlib import Path

import click
import psycopg
from pydantic import SecretStr

from dev.databases import create_missing_database
from dev.processes import kill_process, start_process
from dev.processors import OutcomeStore
from dev.roles import DevServer, Engine
from whozit.config import ApiSettings
from whozit.database import parse_database_url
from whozit.engine.settings import EngineSettings
from whozit.engine.tracking.preparation import ModelUnavailableError, prepare_model
from whozit.migration import migrate_database

CHECKOUT_DIRECTORY = Path(__file__).parents[2]
LOCAL_CHECKPOINT_PATH = CHECKOUT_DIRECTORY.parent / "shared/models/edgetam.pt"
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/whozit_dev"
# Every request of a test run comes from one address.
DEV_HOURLY_LIMIT = 100_000


@click.command()
@click.option(
    "--host", default="0.0.0.0", show_default=True, help="Reachable by phones on the LAN."
)
@click.option("--port", default=8000, show_default=True)
@click.option(
    "--database-url", envvar="DATABASE_URL", default=DEFAULT_DATABASE_URL, show_envvar=True
)
@click.option(
    "--data-directory",
    type=click.Path(file_okay=False, resolve_path=True, path_type=Path),
    default=CHECKOUT_DIRECTORY / ".data",
)
@click.option("--engine", type=click.Choice([engine.value for engine in Engine]), default="real")
@click.option("--concurrency", default=1, show_default=True, help="Jobs at once.")
@click.option("--api-processes", default=1, show_default=True)
@click.option("--log-level", envvar="LOG_LEVEL", default="WARNING", show_default=True)
def main(
    host: str,
    port: int,
    database_url: str,
    data_directory: Path,
    engine: str,
    concurrency: int,
    api_processes: int,
    log_level: str,
) -> None:
    """Run the API, a worker and the scheduler, with stand-ins for mail, identities and store."""
    settings = ApiSettings(
        database_url=database_url,
        media_directory=data_directory / "media",
        secret_key=_get_or_create_secret_key(data_directory),
        api_host=host,
        api_port=port,
        api_process_count=api_processes,
        worker_concurrency=concurrency,
        log_level=log_level,
        codes_per_email_per_hour=DEV_HOURLY_LIMIT,
        sign_in_requests_per_address_per_hour=DEV_HOURLY_LIMIT,
        projects_per_user_per_hour=DEV_HOURLY_LIMIT,
    )
    _require_free_port(host, port)
    _prepare_database(settings)
    engine_settings = EngineSettings()
    if engine_settings.model_checkpoint_path is None and LOCAL_CHECKPOINT_PATH.exists():
        engine_settings = EngineSettings(model_checkpoint_path=LOCAL_CHECKPOINT_PATH)
    prepared_engine = _prepare_engine(Engine(engine), engine_settings)
    click.echo(f"API on http://{host}:{port}, engine: {prepared_engine}. Sign-in codes print here.")
    outcomes = OutcomeStore(data_directory / "outcomes")
    _supervise_processes(DevServer(settings, prepared_engine, engine_settings, outcomes))


def _get_or_create_secret_key(data_directory: Path) -> SecretStr:
    path = data_directory / "secret-key"
    if not path.exists():
        data_directory.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_urlsafe(32))
    return SecretStr(path.read_text())


def _require_free_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise click.ClickException(f"Cannot listen on port {port}: {error.strerror}") from error


def _prepare_database(settings: ApiSettings) -> None:
    try:
        create_missing_database(settings.database_url)
    except psycopg.Error as error:
        url = parse_database_url(settings.database_url).set(drivername="postgresql")
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise click.ClickException(
            f"Cannot use PostgreSQL at {url} ({reason}). Start it, or set DATABASE_URL."
        ) from error
    migrate_database(settings)


def _prepare_engine(engine: Engine, engine_settings: EngineSettings) -> Engine:
    if engine is Engine.REAL:
        try:
            prepare_model(engine_settings)
        except ModelUnavailableError as error:
            notice = (
                f"THE TRACKING MODEL IS UNAVAILABLE: {error}\n"
                "A weight-free tracker stands in. Its masks are much worse than the product's.\n"
                "Connect to the internet or set MODEL_CHECKPOINT_PATH, then restart."
            )
            click.secho(f"{'=' * 80}\n{notice}\n{'=' * 80}", fg="yellow", bold=True, err=True)
            return Engine.WEIGHT_FREE
    return engine


def _supervise_processes(server: DevServer) -> None:
    """Stop all three processes on SIGINT, on SIGTERM, or when one of them ends."""
    processes = [
        start_process("API", server.run_api),
        start_process("worker", server.run_worker),
        start_process("scheduler", server.run_scheduler),
    ]
    stop_reader, stop_writer = socket.socketpair()
    # The handler raises nothing, so a repeated signal cannot interrupt the cleanup.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_writer.send(b"\0"))
    ready = wait([stop_reader, *(process.sentinel for process in processes)])
    for process in processes:
        kill_process(process)
    if stop_reader not in ready:
        ended = next(process for process in processes if process.sentinel in ready)
        raise click.ClickException(f"The {ended.name} stopped unexpectedly.")
