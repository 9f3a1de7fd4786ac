"""Every error response has the shape {code, detail}, plus fields particular to its code."""

import logging
from typing import Any

from django.db import OperationalError
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class ApiError(exceptions.APIException):
    status_code: int = status.HTTP_400_BAD_REQUEST

    def __init__(self, code: str, detail: str, **extra_fields: object) -> None:
        super().__init__(detail, code)
        self.extra_fields = extra_fields


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class LengthRequiredError(ApiError):
    status_code = status.HTTP_411_LENGTH_REQUIRED


class LimitExceededError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE

    def __init__(self, code: str, subject: str, limit: int, unit: str = "bytes") -> None:
        super().__init__(code, f"{subject} exceeds the limit of {limit} {unit}.", limit=limit)


class UnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE

    def __init__(self, dependency_name: str) -> None:
        super().__init__("unavailable", f"The {dependency_name} is unavailable.")


def find_first_field_error(detail: object, path: tuple[str, ...] = ()) -> tuple[str, str]:
    """Return the dotted path and the message of the first error in a ValidationError's detail."""
    if isinstance(detail, dict):
        key, child = next(iter(detail.items()))
        is_field = key != api_settings.NON_FIELD_ERRORS_KEY
        return find_first_field_error(child, (*path, str(key)) if is_field else path)
    if isinstance(detail, list):
        index, child = next((index, child) for index, child in enumerate(detail) if child)
        is_message = isinstance(child, str)
        return find_first_field_error(child, path if is_message else (*path, str(index)))
    return ".".join(path) or "body", str(detail)


def serialize_error(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        field, message = find_first_field_error(error.detail)
        return {"code": "invalid", "detail": f"{field}: {message}", "field": field}
    extra_fields = error.extra_fields if isinstance(error, ApiError) else {}
    return {"code": error.get_codes(), "detail": str(error.detail), **extra_fields}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, OperationalError):
        logger.error("Database operation failed: %s", error)
        error = UnavailableError("database")
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = serialize_error(error)
    return response
