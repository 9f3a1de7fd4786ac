"""The envelope around each record type, as written and as read."""

from typing import Any

from rest_framework import serializers

from backup.serializers.fields import IdField, SafeIntegerField, UnionField
from backup.serializers.record_data import (
    AgendaItemDataSerializer,
    BlockDataSerializer,
    ClassEntryDataSerializer,
    FolderDataSerializer,
)
from core.errors import ApiError

SCHEMA_VERSION = 1


class Envelope(serializers.Serializer):
    id = IdField()
    schemaVersion = serializers.IntegerField(min_value=1)
    writeId = IdField()
    createdAt = SafeIntegerField()
    updatedAt = SafeIntegerField()
    deletedAt = SafeIntegerField(allow_null=True)
    purgedAt = SafeIntegerField(allow_null=True, help_text="`data` is null exactly when it is set.")


class WriteEnvelope(Envelope):
    schemaVersion = serializers.IntegerField(min_value=SCHEMA_VERSION, max_value=SCHEMA_VERSION)
    baseRevision = SafeIntegerField(
        min_value=0, allow_null=True, help_text="The revision last seen, or null for none."
    )

    def to_internal_value(self, data: object) -> dict[str, Any]:
        # Checked first, because the other fields of an unknown version may differ.
        version = data.get("schemaVersion") if isinstance(data, dict) else None
        if isinstance(version, int) and version != SCHEMA_VERSION:
            detail = f"schemaVersion: Must be {SCHEMA_VERSION}, got {version}."
            raise ApiError("unsupported_schema_version", detail, field="schemaVersion")
        values: dict[str, Any] = super().to_internal_value(data)
        return values

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["data"] is None) != (attrs["purgedAt"] is not None):
            message = "Must be null exactly when purgedAt is set."
            raise serializers.ValidationError({"data": [message]})
        return attrs


class ReadEnvelope(Envelope):
    revision = SafeIntegerField(min_value=1)
    ancestorWriteIds = serializers.ListField(
        child=IdField(), help_text="The writeIds of up to 16 previous versions, oldest first."
    )


def build_serializers(
    name_suffix: str, envelope: type[Envelope]
) -> dict[str, type[serializers.Serializer]]:
    """Return a subclass of envelope for each record type, such as FolderWriteSerializer."""
    data_serializers = {
        "folder": FolderDataSerializer,
        "classEntry": ClassEntryDataSerializer,
        "block": BlockDataSerializer,
        "agendaItem": AgendaItemDataSerializer,
    }
    return {
        record_type: type(
            data_serializer.__name__.replace("Data", name_suffix),
            (envelope,),
            {
                "type": serializers.ChoiceField([record_type]),
                "data": data_serializer(allow_null=True),
            },
        )
        for record_type, data_serializer in data_serializers.items()
    }


WRITE_SERIALIZERS = build_serializers("Write", WriteEnvelope)
READ_SERIALIZERS = build_serializers("Record", ReadEnvelope)
BlockWriteSerializer = WRITE_SERIALIZERS["block"]


class RecordWriteField(UnionField):
    discriminator = "type"
    serializer_classes = WRITE_SERIALIZERS
