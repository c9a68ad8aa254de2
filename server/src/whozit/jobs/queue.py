"""The Celery queue. A message holds only a project id; the project row is the source of truth."""

import logging
from uuid import UUID

from celery import Celery
from kombu.transport.sqlalchemy import Channel as DatabaseChannel

from whozit.config import DatabaseSettings
from whozit.database import CONNECT_TIMEOUT_SEC, parse_database_url

logger = logging.getLogger(__name__)

QUEUE_NAME = "projects"
TASK_NAME = "whozit.process_project"


def create_celery(settings: DatabaseSettings) -> Celery:
    celery = Celery("whozit", set_as_current=False)
    celery.conf.update(
        task_default_queue=QUEUE_NAME,
        task_ignore_result=True,
        # Together, these two make a worker reserve one message at a time.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )
    if settings.celery_broker_url:
        celery.conf.update(broker_url=settings.celery_broker_url)
    else:
        url = parse_database_url(settings.database_url).render_as_string(hide_password=False)
        celery.conf.update(broker_url=f"sqla+{url}")
        celery.conf.broker_transport_options = {
            "pool_pre_ping": True,
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SEC},
        }
    return celery


class JobQueue:
    def __init__(self, settings: DatabaseSettings) -> None:
        self._celery = create_celery(settings)

    def declare_queue(self) -> None:
        """Create the queue once, so that the API and workers do not race to create its tables."""
        with self._celery.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            channel = connection.default_channel
            self._celery.amqp.queues[QUEUE_NAME].declare(channel=channel)
            if isinstance(channel, DatabaseChannel):
                channel.session.close()  # Declaring leaves a transaction open.

    def enqueue_project(self, project_id: UUID) -> None:
        """Never raises: the scheduler delivers a project again while it stays queued."""
        try:
            with self._celery.connection_for_write() as connection:
                connection.ensure_connection(max_retries=0)
                self._celery.send_task(
                    TASK_NAME, args=[str(project_id)], connection=connection, retry=False
                )
        except Exception:
            logger.exception("Enqueueing failed", extra={"project_id": project_id})
