"""Conversion between a record's JSON and its row."""

import json
from dataclasses import dataclass
from typing import Any

from django.conf import settings

from backup.models import Record
from core.errors import LimitExceededError


@dataclass
class Write:
    """An unsaved record, and the revision that its device last saw."""

    record: Record
    base_revision: int | None


def build_write(payload: dict[str, Any]) -> Write:
    """Convert the validated data of a record write serializer."""
    data = payload["data"]
    data_json = "" if data is None else json.dumps(data, separators=(",", ":"), default=str)
    if len(data_json) > settings.MAX_RECORD_BYTES:
        raise LimitExceededError("record_too_large", "The record", settings.MAX_RECORD_BYTES)
    record = Record(
        record_id=payload["id"],
        type=payload["type"],
        schema_version=payload["schemaVersion"],
        write_id=payload["writeId"],
        created_at=payload["createdAt"],
        updated_at=payload["updatedAt"],
        deleted_at=payload["deletedAt"],
        purged_at=payload["purgedAt"],
        data_json=data_json,
        size_bytes=len(data_json),
        file_ids=[file["id"] for file in (data or {}).get("files", [])],
    )
    return Write(record, payload["baseRevision"])


def serialize_record(record: Record) -> dict[str, Any]:
    return {
        "type": record.type,
        "id": str(record.record_id),
        "schemaVersion": record.schema_version,
        "revision": record.revision,
        "writeId": str(record.write_id),
        "ancestorWriteIds": [str(write_id) for write_id in record.ancestor_write_ids],
        "createdAt": record.created_at,
        "updatedAt": record.updated_at,
        "deletedAt": record.deleted_at,
        "purgedAt": record.purged_at,
        "data": json.loads(record.data_json) if record.data_json else None,
    }
