import itertools
import uuid
from collections.abc import AsyncIterator, Iterator

from asgiref.sync import sync_to_async
from django.http import HttpResponse, HttpResponseBase, JsonResponse, StreamingHttpResponse
from rest_framework import status
from rest_framework.exceptions import NotFound

from backup.media import storage
from backup.media.headers import parse_range
from backup.media.images import get_or_create_thumbnail
from backup.models import MediaFile

# With SecurityMiddleware's nosniff, these stop a browser from rendering a file as a page.
DOWNLOAD_HEADERS = {
    "Content-Disposition": "attachment",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "Cache-Control": "private, no-store",
}


def get_media_file(user_id: uuid.UUID, file_id: uuid.UUID) -> MediaFile:
    media_file = MediaFile.objects.filter(notebook_id=user_id, file_id=file_id).first()
    if media_file is None:
        raise NotFound("The account has no file with this id.")
    return media_file


def build_status_response(media_file: MediaFile) -> HttpResponse:
    headers = {
        "Accept-Ranges": "bytes",
        "Content-Length": media_file.received_bytes,
        "Upload-Offset": media_file.received_bytes,
        "Upload-Length": media_file.size_bytes,
    }
    return HttpResponse(content_type=media_file.mime, headers=DOWNLOAD_HEADERS | headers)


async def iterate_in_thread(blocks: Iterator[bytes]) -> AsyncIterator[bytes]:
    """Adapt blocks for StreamingHttpResponse, which under ASGI buffers a synchronous iterator."""
    while block := await sync_to_async(lambda: next(blocks, b""))():
        yield block


def build_download_response(media_file: MediaFile, range_header: str) -> HttpResponseBase:
    if not media_file.is_complete:
        raise NotFound("The upload of this file is not complete.")
    size_bytes = media_file.size_bytes
    requested_range = parse_range(range_header, size_bytes)
    byte_range = range(size_bytes) if requested_range is None else requested_range
    if not byte_range:
        return JsonResponse(
            {"code": "range_not_satisfiable", "detail": f"The file has {size_bytes} bytes."},
            status=status.HTTP_416_REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{size_bytes}"},
        )

    parts = list(media_file.parts.filter(start__lt=byte_range.stop, stop__gt=byte_range.start))
    blocks = storage.read_range(parts, byte_range)
    # Read before the status is sent, so that a storage outage is a 503.
    first_block = next(blocks)
    response = StreamingHttpResponse(
        iterate_in_thread(itertools.chain([first_block], blocks)),
        content_type=media_file.mime,
        headers=DOWNLOAD_HEADERS | {"Accept-Ranges": "bytes", "Content-Length": len(byte_range)},
    )
    if requested_range is not None:
        response.status_code = status.HTTP_206_PARTIAL_CONTENT
        response["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{size_bytes}"
    return response


def build_thumbnail_response(media_file: MediaFile) -> HttpResponse:
    if not (media_file.is_image and media_file.is_complete):
        raise NotFound("Only a completely uploaded image has a thumbnail.")
    content = get_or_create_thumbnail(media_file)
    return HttpResponse(content, content_type="image/jpeg", headers=DOWNLOAD_HEADERS)
