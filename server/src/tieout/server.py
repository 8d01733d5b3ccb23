"""Runs the API in uvicorn."""

import gc

import structlog
import uvicorn
from fastapi import FastAPI

from tieout.app import create_app
from tieout.logs import configure_logging

# A client sends one message, its access token, and does so before it is authenticated.
MAX_WEBSOCKET_MESSAGE_SIZE = 16 * 1024
# uvicorn kills a process that is silent for this long. Its default of 5 s is too short for a cold start.
HEALTH_CHECK_TIMEOUT_SECONDS = 60
# Above what a list of 500 rows allocates, so that its objects are freed before any collection ages them.
YOUNG_OBJECT_THRESHOLD = 20_000

logger = structlog.get_logger()


def create_process_app() -> FastAPI:
    """uvicorn calls this once in each API process."""
    configure_logging()
    app = create_app()
    # Without this, each full collection scans all imported modules and pauses every request.
    gc.freeze()
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD)
    return app


def run_server(host: str, port: int, process_count: int) -> None:
    configure_logging()
    logger.info("api_starting", host=host, port=port, process_count=process_count)
    uvicorn.run(
        "tieout.server:create_process_app",
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        log_config=None,
        # uvicorn's access log would hold query strings.
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_SIZE,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
    )
