"""Request and response bodies of the backup routes."""

import uuid

from drf_spectacular.utils import OpenApiParameter, extend_schema_field
from rest_framework import serializers

from backup.serializers.fields import IdField, TextField
from backup.serializers.records import READ_SERIALIZERS, WRITE_SERIALIZERS
from core.errors import LimitExceededError
from core.openapi import ErrorDetailSerializer, describe_union

MAX_BATCH_RECORD_COUNT = 500
PATH_ID_PARAMETER = OpenApiParameter("id", uuid.UUID, OpenApiParameter.PATH)


def describe_record() -> serializers.Serializer:
    return describe_union("BackupRecord", "type", READ_SERIALIZERS)


class PathIdSerializer(serializers.Serializer):
    id = IdField()


def parse_path_id(text: str) -> uuid.UUID:
    path_id: uuid.UUID = PathIdSerializer().run_validation({"id": text})["id"]
    return path_id


@extend_schema_field(describe_union("RecordWrite", "type", WRITE_SERIALIZERS))
class UncheckedRecordField(serializers.Field):
    """Passes any value through, since each record is validated separately."""

    def run_validation(self, data: object = None) -> object:
        return data


class RecordListField(serializers.ListField):
    child = UncheckedRecordField()

    def to_internal_value(self, data: list[object]) -> list[object]:
        if isinstance(data, list) and len(data) > MAX_BATCH_RECORD_COUNT:
            raise LimitExceededError(
                "batch_too_large", "The batch", MAX_BATCH_RECORD_COUNT, "records"
            )
        return super().to_internal_value(data)


class BatchSerializer(serializers.Serializer):
    records = RecordListField(max_length=MAX_BATCH_RECORD_COUNT)
    cursor = TextField(required=False, help_text="The device's cursor. Empty by default.")


class AcceptedResultSerializer(serializers.Serializer):
    status = serializers.ChoiceField(["accepted"])
    id = serializers.CharField()
    revision = serializers.IntegerField()


class StaleResultSerializer(serializers.Serializer):
    status = serializers.ChoiceField(["stale_revision"])
    id = serializers.CharField()
    current = describe_record()


class MediaMissingResultSerializer(serializers.Serializer):
    status = serializers.ChoiceField(["media_missing"])
    id = serializers.CharField()
    missingFileIds = serializers.ListField(child=IdField())


class RejectedResultSerializer(ErrorDetailSerializer):
    status = serializers.ChoiceField(["rejected"])
    id = serializers.CharField(allow_null=True, help_text="Null if the record has no string id.")
    code = serializers.ChoiceField(
        [
            "invalid",
            "unsupported_schema_version",
            "record_too_large",
            "quota_exceeded",
            "response_too_large",
        ]
    )


class BatchResultSerializer(serializers.Serializer):
    results = serializers.ListField(
        child=describe_union(
            "WriteResult",
            "status",
            {
                "accepted": AcceptedResultSerializer,
                "stale_revision": StaleResultSerializer,
                "media_missing": MediaMissingResultSerializer,
                "rejected": RejectedResultSerializer,
            },
        ),
        help_text="One for each record, in the order of the request.",
    )
    cursor = serializers.CharField(
        allow_null=True,
        help_text="The cursor after this batch, or null if the device has changes to pull.",
    )


class ChangePageSerializer(serializers.Serializer):
    records = serializers.ListField(child=describe_record())
    cursor = serializers.CharField()
    hasMore = serializers.BooleanField()


class StoredBlockSerializer(serializers.Serializer):
    remoteId = IdField()
    revision = serializers.IntegerField()


class StaleRevisionErrorSerializer(serializers.Serializer):
    code = serializers.ChoiceField(["stale_revision"])
    detail = serializers.CharField()
    current = describe_record()


class MediaMissingErrorSerializer(serializers.Serializer):
    code = serializers.ChoiceField(["media_missing"])
    detail = serializers.CharField()
    missingFileIds = serializers.ListField(child=IdField())


BLOCK_CONFLICT_SCHEMA = describe_union(
    "BlockConflict",
    "code",
    {"stale_revision": StaleRevisionErrorSerializer, "media_missing": MediaMissingErrorSerializer},
)


class StoredFileSerializer(serializers.Serializer):
    remoteId = IdField()


class UploadProgressSerializer(serializers.Serializer):
    receivedBytes = serializers.IntegerField()


class UploadConflictSerializer(UploadProgressSerializer):
    code = serializers.ChoiceField(["offset_mismatch", "media_conflict"])
    detail = serializers.CharField()


class UsageSerializer(serializers.Serializer):
    usedBytes = serializers.IntegerField()
    limitBytes = serializers.IntegerField()
    maxFileBytes = serializers.IntegerField()
    maxRecordBytes = serializers.IntegerField()
    maxBatchBytes = serializers.IntegerField()
