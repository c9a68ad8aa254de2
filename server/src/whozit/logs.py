"""Structured logging: one JSON object per line on standard error."""

import logging

from pythonjsonlogger.json import JsonFormatter


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    fields = ["levelname", "name", "process", "message"]
    handler.setFormatter(
        JsonFormatter(
            fields, rename_fields={"levelname": "level", "name": "logger"}, timestamp=True
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for chatty_logger in ("apscheduler", "httpx"):
        logging.getLogger(chatty_logger).setLevel(logging.WARNING)
