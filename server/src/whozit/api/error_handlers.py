"""Converts every exception to an `ErrorResponse`."""

import logging
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import Response, request
from sqlalchemy import exc
from werkzeug.exceptions import ClientDisconnected

from whozit.api.body import discard_request_body
from whozit.api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    500: ErrorCode.INTERNAL,
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(ClientDisconnected, _handle_interrupted_body)
    app.register_error_handler(RecursionError, _handle_recursion_error)
    for database_error in (exc.OperationalError, exc.TimeoutError):
        app.register_error_handler(database_error, _handle_database_error)


def create_error_response(error: ApiError) -> Response:
    response = Response(
        error.body.model_dump_json(exclude_none=True), error.status, mimetype="application/json"
    )
    if error.body.retry_after_sec is not None:
        response.headers["Retry-After"] = str(error.body.retry_after_sec)
    return response


def _handle_api_error(error: ApiError) -> Response:
    if error.body.code is ErrorCode.SERVER_BUSY and request.method == "PUT":
        discard_request_body(request.environ)
    return create_error_response(error)


def _handle_http_error(error: HTTPError) -> Response:
    """Handle errors that Flask, Werkzeug and APIFlask raise, and unhandled exceptions."""
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        errors_by_location: Any = error.detail
        (field_errors,) = errors_by_location.values()
        api_error = ApiError(
            ErrorCode.VALIDATION_FAILED, "The request is invalid", field_errors=field_errors
        )
    else:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        api_error = ApiError(code, HTTPStatus(error.status_code).phrase)
    response = create_error_response(api_error)
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def _handle_interrupted_body(_error: ClientDisconnected) -> Response:
    discard_request_body(request.environ)
    return create_error_response(ApiError(ErrorCode.BAD_REQUEST, "The body is incomplete"))


def _handle_recursion_error(_error: RecursionError) -> Response:
    return create_error_response(ApiError(ErrorCode.BAD_REQUEST, "The JSON is nested too deeply"))


def _handle_database_error(error: Exception) -> Response:
    logger.error("Database unavailable", exc_info=error)
    return create_error_response(
        ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
    )
