"""Resumable uploads. All state is in PostgreSQL and the storage, so any process can continue."""

import hashlib
import uuid
from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.db import close_old_connections, transaction
from django.utils import timezone
from rest_framework.exceptions import APIException

from backup.erasure import delete_media_files
from backup.media import storage
from backup.media.images import MAX_IMAGE_BYTES, validate_image
from backup.models import IMAGE_FORMATS_BY_MIME, MediaFile, MediaPart, Notebook
from backup.notebooks import QuotaExceededError, get_free_bytes, get_notebook
from backup.tasks import create_thumbnail
from core.errors import ApiError, ConflictError, LimitExceededError, UnavailableError
from core.queue import enqueue_task

# django-storages reads an S3 object whole, so small parts keep a ranged download cheap.
MAX_PART_BYTES = 8 * 1024**2


class Readable(Protocol):
    def read(self, size: int, /) -> bytes: ...


@dataclass
class Chunk:
    """The body of one PUT, and what its headers say about the file."""

    file_id: uuid.UUID
    mime: str
    file_bytes: int
    byte_range: range
    sha256: bytes | None
    body: Readable


def check_file_size(mime: str, file_bytes: int) -> None:
    if file_bytes > settings.MAX_FILE_BYTES:
        raise LimitExceededError("file_too_large", "The file", settings.MAX_FILE_BYTES)
    if mime in IMAGE_FORMATS_BY_MIME and file_bytes > MAX_IMAGE_BYTES:
        raise LimitExceededError("file_too_large", "The image", MAX_IMAGE_BYTES)


def check_quota(notebook: Notebook, file_id: uuid.UUID, file_bytes: int) -> None:
    is_reserved = notebook.mediafile_set.filter(file_id=file_id).exists()
    if not is_reserved and file_bytes > get_free_bytes(notebook):
        raise QuotaExceededError


def build_offset_error(received_bytes: int) -> ConflictError:
    detail = f"The next chunk must start at byte {received_bytes}."
    return ConflictError("offset_mismatch", detail, receivedBytes=received_bytes)


def build_content_error(media_file: MediaFile) -> ConflictError:
    detail = "This id belongs to a file with a different type, size or content."
    return ConflictError("media_conflict", detail, receivedBytes=media_file.received_bytes)


@transaction.atomic
def reserve_file(user_id: uuid.UUID, chunk: Chunk) -> MediaFile:
    """Return the file that chunk continues. A new file reserves its full size in the quota."""
    notebook = get_notebook(user_id, lock=True)
    media_file = notebook.mediafile_set.filter(file_id=chunk.file_id).first()
    received_bytes = media_file.received_bytes if media_file else 0
    if chunk.byte_range.start > received_bytes:
        raise build_offset_error(received_bytes)
    if media_file is None:
        check_quota(notebook, chunk.file_id, chunk.file_bytes)
        return notebook.mediafile_set.create(
            file_id=chunk.file_id, mime=chunk.mime, size_bytes=chunk.file_bytes
        )
    if (media_file.mime, media_file.size_bytes) != (chunk.mime, chunk.file_bytes):
        raise build_content_error(media_file)
    return media_file


def store_parts(media_file: MediaFile, chunk: Chunk, new_parts: list[MediaPart]) -> None:
    """Store the new bytes of chunk, appending each part to new_parts, and check its digest.

    Bytes that are already stored, as after a lost response, must match the stored ones.
    """
    repeated_range = range(
        chunk.byte_range.start, min(chunk.byte_range.stop, media_file.received_bytes)
    )
    repeated_parts = list(media_file.parts.all()) if repeated_range else []
    # A large body takes long to store, and that needs no database connection.
    close_old_connections()

    digest = hashlib.sha256()
    for stored_block in storage.read_range(repeated_parts, repeated_range):
        if chunk.body.read(len(stored_block)) != stored_block:
            raise build_content_error(media_file)
        digest.update(stored_block)

    for start in range(repeated_range.stop, chunk.byte_range.stop, MAX_PART_BYTES):
        stop = min(start + MAX_PART_BYTES, chunk.byte_range.stop)
        content = chunk.body.read(stop - start)
        if len(content) != stop - start:
            raise ApiError("invalid", "body: Shorter than Content-Length.", field="body")
        digest.update(content)
        name = storage.save_object(media_file.directory, content)
        new_parts.append(MediaPart(media_file=media_file, start=start, stop=stop, object_name=name))

    if chunk.sha256 not in (None, digest.digest()):
        detail = "Content-Digest: Does not match the body."
        raise ApiError("digest_mismatch", detail, field="Content-Digest")


def verify_image(media_file: MediaFile, new_parts: list[MediaPart]) -> None:
    """Delete the whole upload if it is not a valid image, since resuming cannot repair it."""
    stored_parts = media_file.parts.filter(stop__lte=media_file.received_bytes)
    try:
        validate_image(media_file, [*stored_parts, *new_parts])
    except UnavailableError:
        raise
    except ApiError:
        with transaction.atomic():
            notebook = get_notebook(media_file.notebook_id, lock=True)
            delete_media_files(
                notebook.mediafile_set.filter(
                    id=media_file.id, received_bytes=media_file.received_bytes
                )
            )
        raise


@transaction.atomic
def commit_parts(media_file: MediaFile, new_parts: list[MediaPart]) -> None:
    notebook = get_notebook(media_file.notebook_id, lock=True)
    current = notebook.mediafile_set.filter(id=media_file.id).first()
    if current is None or current.received_bytes != media_file.received_bytes:
        # Another request continued or deleted the upload while this one stored its parts.
        raise build_offset_error(current.received_bytes if current else 0)
    MediaPart.objects.bulk_create(new_parts)
    media_file.received_bytes = new_parts[-1].stop
    media_file.unused_since = timezone.now()
    media_file.save(update_fields=["received_bytes", "unused_since"])


def receive_chunk(user_id: uuid.UUID, chunk: Chunk) -> MediaFile:
    """Store all of chunk or none of it, and return the file's new state."""
    check_file_size(chunk.mime, chunk.file_bytes)
    media_file = reserve_file(user_id, chunk)
    completes_image = media_file.is_image and chunk.byte_range.stop == media_file.size_bytes
    new_parts: list[MediaPart] = []
    try:
        store_parts(media_file, chunk, new_parts)
        if not new_parts:
            return media_file
        if completes_image:
            verify_image(media_file, new_parts)
        commit_parts(media_file, new_parts)
    except APIException:
        for part in new_parts:
            storage.delete_object(part.object_name)
        raise
    if completes_image:
        enqueue_task(create_thumbnail, media_file.id)
    return media_file
