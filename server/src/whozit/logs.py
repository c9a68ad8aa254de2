"""Structured logging: one JSON object per line on standard error."""

import logging

from pythonjsonlogger.json import JsonFormatter


def create_json_formatter() -> logging.Formatter:
    return JsonFormatter(
        ["levelname", "name", "process", "message"],
        rename_fields={"levelname": "level", "name": "logger"},
        timestamp=True,
    )


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for verbose_logger in ("apscheduler", "httpx"):
        logging.getLogger(verbose_logger).setLevel(logging.WARNING)
