"""Refuses a request from its headers.

Under ASGI, Django spools the whole body to disk before any middleware or view runs. Without this
check an anonymous client could fill the disk, and a 413 would come only after the upload.
"""

import asyncio
import re
from typing import cast

from asgiref.typing import ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, HTTPScope
from channels.db import DatabaseSyncToAsync
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler, ASGIRequest
from django.db import OperationalError
from django.http import HttpRequest, HttpResponseBase, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException

from accounts.authentication import authenticate_header_value
from backup.media.uploads import check_file_size, check_quota
from backup.notebooks import get_notebook
from backup.serializers.messages import parse_path_id
from core.errors import (
    LengthRequiredError,
    LimitExceededError,
    UnavailableError,
    serialize_error,
)
from core.middleware import Handler

MAX_UNCHECKED_BYTES = 64 * 1024
MEDIA_PATH_PATTERN = re.compile(r"/backup/media/([^/]+)")
REFUSAL_SCOPE_KEY = "pauta.refusal"


def check_large_request(path: str, headers: dict[str, str], content_length: int) -> None:
    media_match = MEDIA_PATH_PATTERN.fullmatch(path)
    if media_match:
        check_file_size(headers.get("content-type", ""), content_length)
    elif path == "/backup/changes":
        if content_length > settings.MAX_BATCH_BYTES:
            raise LimitExceededError("batch_too_large", "The batch", settings.MAX_BATCH_BYTES)
    elif path.startswith("/backup/blocks/"):
        if content_length > settings.MAX_RECORD_BYTES + MAX_UNCHECKED_BYTES:
            raise LimitExceededError("record_too_large", "The record", settings.MAX_RECORD_BYTES)
    else:
        raise LimitExceededError("request_too_large", "The request", MAX_UNCHECKED_BYTES)

    session = authenticate_header_value(headers.get("authorization", ""))
    if media_match:
        check_quota(get_notebook(session.user_id), parse_path_id(media_match[1]), content_length)


async def find_refusal(scope: HTTPScope) -> APIException | None:
    headers = {name.decode("latin-1"): value.decode("latin-1") for name, value in scope["headers"]}
    if "transfer-encoding" in headers:
        return LengthRequiredError("length_required", "A body needs a Content-Length header.")
    # The ASGI server has validated this header, and passes on no more bytes than it declares.
    content_length = int(headers.get("content-length", 0))
    if content_length <= MAX_UNCHECKED_BYTES:
        return None
    try:
        check = DatabaseSyncToAsync(check_large_request, thread_sensitive=False)
        await check(scope["path"], headers, content_length)
    except APIException as error:
        return error
    except OperationalError:
        return UnavailableError("database")
    return None


class AdmissionMiddleware:
    """Passes a refused request to Django without its body, so that the reply gets CORS headers."""

    def __init__(self, application: ASGIHandler) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        refusal = await find_refusal(scope)
        if refusal is None:
            await self.application(scope, receive, send)
            return
        messages: asyncio.Queue[ASGIReceiveEvent] = asyncio.Queue()
        messages.put_nowait({"type": "http.request", "body": b"", "more_body": False})
        refused_scope = cast(HTTPScope, {**scope, REFUSAL_SCOPE_KEY: refusal})
        await self.application(refused_scope, messages.get, send)


def render_refusal(get_response: Handler) -> Handler:
    """The Django middleware that answers what AdmissionMiddleware refused."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        refusal = request.scope.get(REFUSAL_SCOPE_KEY) if isinstance(request, ASGIRequest) else None
        if refusal is None:
            return get_response(request)
        response = JsonResponse(serialize_error(refusal), status=refusal.status_code)
        if refusal.status_code == status.HTTP_401_UNAUTHORIZED:
            response["WWW-Authenticate"] = "Bearer"
        return response

    return handle_request
