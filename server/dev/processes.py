"""Child processes that cannot outlive their parent."""

import multiprocessing
import os
import signal
import threading
from collections.abc import Callable
from contextlib import suppress
from multiprocessing.process import BaseProcess


def start_process(name: str, run: Callable[[], None]) -> BaseProcess:
    """Call `run`, which must be picklable, in a new interpreter with its own process group."""
    process = multiprocessing.get_context("spawn").Process(target=_run_child, args=[run], name=name)
    process.start()
    return process


def kill_process(process: BaseProcess) -> None:
    """Kill `process` with its descendants. The server recovers from that as from any crash."""
    process.kill()
    if process.pid is not None:
        with suppress(ProcessLookupError, PermissionError):
            os.killpg(process.pid, signal.SIGKILL)
    process.join()


def _run_child(run: Callable[[], None]) -> None:
    os.setsid()
    threading.Thread(target=_kill_group_after_parent, daemon=True).start()
    run()


def _kill_group_after_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os.killpg(0, signal.SIGKILL)
