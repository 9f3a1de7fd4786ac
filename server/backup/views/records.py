from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts.authentication import get_request_session
from backup.records.batches import push_batch
from backup.records.conversion import build_write, serialize_record
from backup.records.reading import read_changes
from backup.records.writing import write_records
from backup.serializers.messages import (
    BLOCK_CONFLICT_SCHEMA,
    PATH_ID_PARAMETER,
    BatchResultSerializer,
    BatchSerializer,
    ChangePageSerializer,
    StoredBlockSerializer,
    parse_path_id,
)
from backup.serializers.records import BlockWriteSerializer
from core.errors import ApiError
from core.openapi import BODY_ERROR_STATUSES, describe_errors


class ChangeViewSet(ViewSet):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[OpenApiParameter("since", description="A cursor. Empty for the first page.")],
        responses={200: ChangePageSerializer} | describe_errors(401, 409),
    )
    def pull_changes(self, request: Request) -> Response:
        """Return a page of the records written after the cursor, in revision order."""
        user_id = get_request_session(request).user_id
        page = read_changes(user_id, request.query_params.get("since", ""))
        records = [serialize_record(record) for record in page.records]
        return Response(
            {"records": records, "cursor": page.cursor, "hasMore": page.has_more},
            headers={"Cache-Control": "no-store"},
        )

    @extend_schema(
        operation_id="pushChanges",
        request=BatchSerializer,
        responses={200: BatchResultSerializer} | describe_errors(*BODY_ERROR_STATUSES, 401, 409),
    )
    def push_changes(self, request: Request) -> Response:
        """Write up to 500 records of any type. Each is accepted or refused on its own."""
        serializer = BatchSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        batch = serializer.validated_data
        session = get_request_session(request)
        return Response(push_batch(session, batch["records"], batch.get("cursor", "")))


class BlockViewSet(ViewSet):
    @extend_schema(
        operation_id="putBlock",
        parameters=[PATH_ID_PARAMETER],
        request=BlockWriteSerializer,
        responses={200: StoredBlockSerializer, 409: BLOCK_CONFLICT_SCHEMA}
        | describe_errors(*BODY_ERROR_STATUSES, 401, 404),
    )
    def update(self, request: Request, id: str) -> Response:
        """Write one block, after its files."""
        block_id = parse_path_id(id)
        serializer = BlockWriteSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        write = build_write(serializer.validated_data)
        if write.record.record_id != block_id:
            raise ValidationError({"id": ["Must equal the id in the path."]})
        (outcome,) = write_records(get_request_session(request), [write]).outcomes
        if isinstance(outcome, ApiError):
            raise outcome
        return Response({"remoteId": block_id, "revision": outcome})
