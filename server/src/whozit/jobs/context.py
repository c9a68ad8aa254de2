from whozit.config import JobSettings
from whozit.database import create_database, create_database_engine
from whozit.jobs.queue import JobQueue
from whozit.storage import MediaStorage


class JobContext:
    """The settings and stores that every kind of process works with. Create it after a fork."""

    def __init__(self, settings: JobSettings) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self.database = create_database(self.engine)
        self.storage = MediaStorage(settings.media_directory)
        self.job_queue = JobQueue(settings)
