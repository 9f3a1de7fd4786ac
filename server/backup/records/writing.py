"""Accepts or refuses writes. The query count does not depend on the number of records."""

import uuid
from dataclasses import dataclass
from functools import partial

from django.conf import settings
from django.db import connection, transaction
from django.db.models import F

from accounts.models import DeviceSession
from backup.live import announce_revision
from backup.models import MediaFile, Notebook, Record
from backup.notebooks import QuotaExceededError, get_free_bytes, get_notebook
from backup.records.conversion import Write, serialize_record
from backup.records.cursors import find_cursor, resolve_cursor
from core.errors import ApiError, ConflictError, LimitExceededError

MAX_ANCESTOR_COUNT = 16
COPIED_COLUMNS = [field.attname for field in Record._meta.fields if not field.primary_key]

# The revision of an accepted write, or the reason for a refusal.
Outcome = int | ApiError


@dataclass
class BatchResult:
    outcomes: list[Outcome]
    cursor: str | None


class Batch:
    """The stored state that a list of writes depends on. The notebook must be locked."""

    def __init__(self, notebook: Notebook, writes: list[Write]) -> None:
        self.notebook = notebook
        self.accepted_records: list[Record] = []
        self.stale_errors: dict[uuid.UUID, ApiError] = {}
        self.stale_bytes = 0
        self.free_bytes = get_free_bytes(notebook)

        records = [write.record for write in writes]
        current_records = notebook.record_set.filter(
            record_id__in=[record.record_id for record in records]
        ).defer("data_json")
        self.current_records = {record.record_id: record for record in current_records}
        stored_files = notebook.mediafile_set.filter(
            file_id__in=collect_file_ids(records), received_bytes=F("size_bytes")
        )
        self.stored_file_ids = set(stored_files.values_list("file_id", flat=True))

    def apply_write(self, write: Write) -> Outcome:
        record = write.record
        current = self.current_records.get(record.record_id)
        if current is not None:
            if current.type != record.type:
                detail = f"type: The stored record with this id has type {current.type}."
                return ApiError("invalid", detail, field="type")
            if current.write_id == record.write_id:
                return current.revision
            if current.revision != write.base_revision:
                return self.refuse_as_stale(current)
            ancestors = [*current.ancestor_write_ids, current.write_id]
            record.ancestor_write_ids = ancestors[-MAX_ANCESTOR_COUNT:]

        missing_ids = [id_ for id_ in record.file_ids if id_ not in self.stored_file_ids]
        if missing_ids:
            detail = "The block references files that are not stored."
            return ConflictError("media_missing", detail, missingFileIds=missing_ids)

        added_bytes = record.size_bytes - (current.size_bytes if current else 0)
        if added_bytes > max(self.free_bytes, 0):
            return QuotaExceededError()

        self.free_bytes -= added_bytes
        self.notebook.record_bytes += added_bytes
        self.notebook.last_revision += 1
        record.notebook = self.notebook
        record.revision = self.notebook.last_revision
        self.accepted_records.append(record)
        return record.revision

    def refuse_as_stale(self, current: Record) -> ApiError:
        # Small stale writes of large records could otherwise load the whole account into memory.
        if self.stale_errors and self.stale_bytes + current.size_bytes > settings.MAX_BATCH_BYTES:
            subject = "The size of the current records for this batch's stale writes"
            return LimitExceededError("response_too_large", subject, settings.MAX_BATCH_BYTES)
        self.stale_bytes += current.size_bytes
        error = ConflictError("stale_revision", "baseRevision is not the current revision.")
        self.stale_errors[current.record_id] = error
        return error

    def attach_current_records(self) -> None:
        for record in self.notebook.record_set.filter(record_id__in=self.stale_errors):
            self.stale_errors[record.record_id].extra_fields["current"] = serialize_record(record)

    def save(self) -> None:
        accepted_ids = [record.record_id for record in self.accepted_records]
        self.notebook.record_set.filter(record_id__in=accepted_ids).delete()
        insert_records(self.accepted_records)
        self.notebook.commit_set.create(last_revision=self.notebook.last_revision)
        MediaFile.objects.filter(
            notebook=self.notebook,
            file_id__in=collect_file_ids(self.accepted_records),
        ).update(unused_since=None)
        self.notebook.save()


def insert_records(records: list[Record]) -> None:
    """Insert with COPY, since building and quoting bulk_create's SQL took half of a push."""
    statement = f"COPY {Record._meta.db_table} ({', '.join(COPIED_COLUMNS)}) FROM STDIN"
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(statement) as copy,
    ):
        for record in records:
            copy.write_row([getattr(record, column) for column in COPIED_COLUMNS])


def collect_file_ids(records: list[Record]) -> set[uuid.UUID]:
    return {file_id for record in records for file_id in record.file_ids}


@transaction.atomic
def write_records(session: DeviceSession, writes: list[Write], cursor: str = "") -> BatchResult:
    """Apply writes, whose record ids must be distinct.

    If cursor was the latest one, the result's cursor is past these writes, so that the device
    does not download what it has just uploaded. Otherwise it is None.
    """
    notebook = get_notebook(session.user_id, lock=True)
    is_up_to_date = resolve_cursor(notebook.pk, cursor) == notebook.last_revision

    batch = Batch(notebook, writes)
    outcomes = [batch.apply_write(write) for write in writes]
    batch.attach_current_records()
    if batch.accepted_records:
        batch.save()

    latest_cursor = find_cursor(notebook.pk, notebook.last_revision)
    if batch.accepted_records:
        transaction.on_commit(partial(announce_revision, session, latest_cursor))
    return BatchResult(outcomes, latest_cursor if is_up_to_date else None)
