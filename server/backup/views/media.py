from typing import Final

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.exceptions import UnsupportedMediaType
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts.authentication import get_request_session
from backup.media import downloads
from backup.media.headers import parse_content_digest, parse_content_range
from backup.media.uploads import Chunk, receive_chunk
from backup.models import MIME_TYPES, MediaFile
from backup.serializers.messages import (
    PATH_ID_PARAMETER,
    StoredFileSerializer,
    UploadConflictSerializer,
    UploadProgressSerializer,
    parse_path_id,
)
from core.openapi import BODY_ERROR_STATUSES, describe_errors

HEADER: Final = OpenApiParameter.HEADER


def get_requested_file(request: Request, path_id: str) -> MediaFile:
    return downloads.get_media_file(get_request_session(request).user_id, parse_path_id(path_id))


def parse_chunk(request: Request, path_id: str) -> Chunk:
    file_id = parse_path_id(path_id)
    mime = request.content_type.partition(";")[0].strip().lower()
    if mime not in MIME_TYPES:
        raise UnsupportedMediaType(mime, f"Content-Type must be one of {', '.join(MIME_TYPES)}.")
    byte_range, file_bytes = parse_content_range(
        request.headers.get("Content-Range"), int(request.headers.get("Content-Length") or 0)
    )
    sha256 = parse_content_digest(request.headers.get("Content-Digest"))
    return Chunk(file_id, mime, file_bytes, byte_range, sha256, request.stream)


@extend_schema(parameters=[PATH_ID_PARAMETER])
class MediaViewSet(ViewSet):
    @extend_schema(
        operation_id="uploadMedia",
        parameters=[
            OpenApiParameter("Content-Range", str, HEADER, description="`bytes first-last/size`"),
            OpenApiParameter("Content-Digest", str, HEADER, description="`sha-256=:base64:`"),
        ],
        request=dict.fromkeys(MIME_TYPES, OpenApiTypes.BINARY),
        responses={
            200: OpenApiResponse(StoredFileSerializer, "The file is complete and verified."),
            202: OpenApiResponse(UploadProgressSerializer, "The chunk is stored."),
            409: OpenApiResponse(UploadConflictSerializer, "The chunk does not continue the file."),
        }
        | describe_errors(*BODY_ERROR_STATUSES, 401, 404),
    )
    def update(self, request: Request, id: str) -> Response:
        """Upload a whole file, or one chunk of it."""
        media_file = receive_chunk(get_request_session(request).user_id, parse_chunk(request, id))
        if media_file.is_complete:
            return Response({"remoteId": media_file.file_id})
        return Response({"receivedBytes": media_file.received_bytes}, status.HTTP_202_ACCEPTED)

    @extend_schema(
        operation_id="getUploadStatus",
        parameters=[
            OpenApiParameter(name, int, HEADER, required=True, description=text, response=[200])
            for name, text in [
                ("Upload-Offset", "The number of bytes stored."),
                ("Upload-Length", "The size of the file."),
            ]
        ],
        responses=dict.fromkeys([200, 400, 401, 404, 503]),
    )
    def get_upload_status(self, request: Request, id: str) -> HttpResponseBase:
        """Report the bytes received so far. A 404 means that the upload starts at byte 0."""
        return downloads.build_status_response(get_requested_file(request, id))

    @extend_schema(
        operation_id="downloadMedia",
        parameters=[OpenApiParameter("Range", str, HEADER, description="`bytes=first-last`")],
        responses={
            **{(code, mime): OpenApiTypes.BINARY for code in (200, 206) for mime in MIME_TYPES},
            **describe_errors(400, 401, 404, 416),
        },
    )
    def retrieve(self, request: Request, id: str) -> HttpResponseBase:
        """Stream a complete file, or one range of it."""
        media_file = get_requested_file(request, id)
        return downloads.build_download_response(media_file, request.headers.get("Range", ""))

    @extend_schema(
        operation_id="downloadThumbnail",
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY, **describe_errors(400, 401, 404)},
    )
    def retrieve_thumbnail(self, request: Request, id: str) -> HttpResponseBase:
        """Return a JPEG of an image, at most 960 px on its longest side."""
        return downloads.build_thumbnail_response(get_requested_file(request, id))
