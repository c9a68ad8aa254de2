"""The `whozit` command. Subcommands load lazily, so the engine's import no web stack."""

from pkgutil import resolve_name

import click

COMMANDS = {
    "track": "whozit.engine.commands:track",
    "render": "whozit.engine.commands:render",
    "prepare-model": "whozit.engine.commands:prepare_model_command",
    "migrate": "whozit.commands:migrate",
    "serve": "whozit.commands:serve",
    "worker": "whozit.commands:start_worker",
    "scheduler": "whozit.commands:start_scheduler",
    "export-openapi": "whozit.commands:export_openapi",
}


class LazyGroup(click.Group):
    def list_commands(self, ctx: click.Context) -> list[str]:
        return list(COMMANDS)

    def get_command(self, ctx: click.Context, cmd_name: str) -> click.Command | None:
        return resolve_name(COMMANDS[cmd_name]) if cmd_name in COMMANDS else None


@click.group(cls=LazyGroup)
@click.version_option(package_name="whozit")
def main() -> None:
    """Whozit's video engine and server."""
