"""The API, the worker and the scheduler, each with the stand-ins handed in."""

import logging
from dataclasses import dataclass
from enum import StrEnum

from flask import Flask
from flask_cors import CORS

from dev.controls import create_controls
from dev.processors import OutcomeStore, copy_source, create_switching_processor
from dev.stand_ins import CircleSelector, create_dev_adapters
from dev.weight_free_tracker import WeightFreeTracker
from whozit.api.server import serve_api
from whozit.app import create_app
from whozit.config import ApiSettings
from whozit.database import create_database, create_database_engine
from whozit.engine.settings import EngineSettings
from whozit.engine.tracking.interfaces import Selector
from whozit.engine.tracking.loading import load_selector, load_tracker
from whozit.jobs.engine_processor import create_engine_processor
from whozit.jobs.processing import Processor
from whozit.jobs.scheduler import run_scheduler
from whozit.jobs.worker import run_worker
from whozit.logs import configure_logging
from whozit.services import Services


class Engine(StrEnum):
    REAL = "real"
    WEIGHT_FREE = "weight-free"
    STAND_IN = "stand-in"


@dataclass(frozen=True)
class DevServer:
    settings: ApiSettings
    engine: Engine
    engine_settings: EngineSettings
    outcomes: OutcomeStore

    def run_api(self) -> None:
        self._configure_logging()
        serve_api(self.settings, self._create_app)

    def run_worker(self) -> None:
        self._configure_logging()
        run_worker(self.settings, self._create_processor)

    def run_scheduler(self) -> None:
        self._configure_logging()
        run_scheduler(self.settings)

    def _configure_logging(self) -> None:
        configure_logging(self.settings.log_level)
        logging.getLogger("whozit.jobs").setLevel(logging.INFO)

    def _create_app(self) -> Flask:
        app = create_app(Services(self.settings, create_dev_adapters(self._create_selector())))
        app.register_blueprint(create_controls(self.outcomes))
        # Only the browser preview needs CORS; a phone sends no Origin.
        CORS(app, resources=r"^(?!/dev/).*", expose_headers="*", max_age=3600)
        return app

    def _create_selector(self) -> Selector:
        match self.engine:
            case Engine.REAL:
                return load_selector(self.engine_settings)
            case Engine.WEIGHT_FREE:
                return WeightFreeTracker()
            case Engine.STAND_IN:
                return CircleSelector()

    def _create_processor(self) -> Processor:
        database = create_database(create_database_engine(self.settings.database_url))
        return create_switching_processor(database, self.outcomes, self._create_engine())

    def _create_engine(self) -> Processor:
        match self.engine:
            case Engine.REAL:
                return create_engine_processor(load_tracker(self.engine_settings))
            case Engine.WEIGHT_FREE:
                return create_engine_processor(WeightFreeTracker())
            case Engine.STAND_IN:
                return copy_source
