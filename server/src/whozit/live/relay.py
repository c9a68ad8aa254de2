"""Relays PostgreSQL notifications to the sockets of this process."""

import logging
import threading
import time

import psycopg
from flask import Flask
from socketio import Server

from whozit.database import CONNECT_TIMEOUT_SEC, parse_database_url
from whozit.live.notifications import CHANNEL, Notification

logger = logging.getLogger(__name__)

NAMESPACE = "/"
RECONNECT_DELAY_SEC = 1
KEEPALIVE_IDLE_SEC = 30


def start_relay(app: Flask, database_url: str) -> None:
    arguments = (app.extensions["socketio"].server, database_url)
    threading.Thread(target=_relay_forever, args=arguments, name="relay", daemon=True).start()


def _relay_forever(server: Server, database_url: str) -> None:
    url = parse_database_url(database_url).set(drivername="postgresql")
    while True:
        try:
            with psycopg.connect(
                url.render_as_string(hide_password=False),
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_SEC,
                keepalives_idle=KEEPALIVE_IDLE_SEC,
            ) as connection:
                connection.execute(f"LISTEN {CHANNEL}")
                # These sockets may have missed a revocation. Their clients still poll.
                _disconnect_room(server, None)
                for message in connection.notifies():
                    _deliver_notification(server, Notification.model_validate_json(message.payload))
        except Exception:
            logger.exception("Status relay interrupted")
            time.sleep(RECONNECT_DELAY_SEC)


def _deliver_notification(server: Server, notification: Notification) -> None:
    room = str(notification.room)
    if notification.event is not None:
        server.emit("project_status", notification.event.model_dump(mode="json"), to=room)
    if notification.disconnect:
        _disconnect_room(server, room)


def _disconnect_room(server: Server, room: str | None) -> None:
    """`None` is the room of all sockets."""
    for socket_id, _ in list(server.manager.get_participants(NAMESPACE, room)):
        server.disconnect(socket_id, NAMESPACE)
