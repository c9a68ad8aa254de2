"""Publishes to all API processes. PostgreSQL delivers only when the transaction commits."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from whozit.projects.schemas import ProjectStatusEvent

CHANNEL = "whozit_sockets"


class Notification(BaseModel):
    """`room` is a user id or a session id; every socket is in one room of each kind."""

    room: UUID
    event: ProjectStatusEvent | None = None
    disconnect: bool


def publish_status(
    session: Session, user_id: UUID, event: ProjectStatusEvent, *, is_final: bool
) -> None:
    _publish_notification(session, Notification(room=user_id, event=event, disconnect=is_final))


def publish_revocation(session: Session, user_or_session_id: UUID) -> None:
    _publish_notification(session, Notification(room=user_or_session_id, disconnect=True))


def _publish_notification(session: Session, notification: Notification) -> None:
    session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))
