"""Validates each record of a batch separately, so that a bad one does not fail the others."""

import uuid
from typing import Any

from rest_framework.exceptions import APIException, ValidationError

from accounts.models import DeviceSession
from backup.records.conversion import Write, build_write
from backup.records.writing import write_records
from backup.serializers.records import RecordWriteField
from core.errors import ApiError, serialize_error


def parse_writes(payloads: list[object]) -> list[Write | APIException]:
    write_field = RecordWriteField()
    record_ids: set[uuid.UUID] = set()
    entries: list[Write | APIException] = []
    for payload in payloads:
        try:
            write = build_write(write_field.run_validation(payload))
            if write.record.record_id in record_ids:
                raise ValidationError({"id": ["The batch already has a record with this id."]})
        except (ValidationError, ApiError) as error:
            entries.append(error)
        else:
            record_ids.add(write.record.record_id)
            entries.append(write)
    return entries


def serialize_outcome(payload: object, outcome: int | APIException) -> dict[str, Any]:
    record_id = payload.get("id") if isinstance(payload, dict) else None
    result = {"id": record_id if isinstance(record_id, str) else None}
    if isinstance(outcome, int):
        return {**result, "status": "accepted", "revision": outcome}
    error = serialize_error(outcome)
    if error["code"] == "stale_revision":
        return {**result, "status": "stale_revision", "current": error["current"]}
    if error["code"] == "media_missing":
        return {**result, "status": "media_missing", "missingFileIds": error["missingFileIds"]}
    return {**result, "status": "rejected", **error}


def push_batch(session: DeviceSession, payloads: list[object], cursor: str) -> dict[str, Any]:
    """Write the valid payloads, and return the response body with a result for each payload."""
    entries = parse_writes(payloads)
    batch = write_records(session, [entry for entry in entries if isinstance(entry, Write)], cursor)
    outcomes = iter(batch.outcomes)
    results = [
        serialize_outcome(payload, next(outcomes) if isinstance(entry, Write) else entry)
        for payload, entry in zip(payloads, entries, strict=True)
    ]
    return {"results": results, "cursor": batch.cursor}
