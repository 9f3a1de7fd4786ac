"""Deletes rows at once, and leaves a PendingErasure for the stored objects."""

import uuid

from django.conf import settings
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from backup.media import storage
from backup.models import MediaFile, Notebook, PendingErasure
from backup.notebooks import get_notebook


def delete_media_files(media_files: QuerySet[MediaFile]) -> None:
    """Delete media_files. The caller holds their notebook's lock."""
    PendingErasure.objects.bulk_create(
        PendingErasure(directory=media_file.directory) for media_file in media_files
    )
    media_files.delete()


@transaction.atomic
def delete_account_rows(user_id: uuid.UUID) -> None:
    notebook = get_notebook(user_id, lock=True)
    PendingErasure.objects.create(directory=str(user_id))
    notebook.user.delete()


@transaction.atomic
def sweep_files(user_id: uuid.UUID) -> None:
    """Start the grace period of each unused file, and delete those whose period has ended.

    A file is unused if its upload is incomplete or no record, live or deleted, references it.
    """
    notebook = Notebook.objects.select_for_update().filter(pk=user_id).first()
    if notebook is None:
        return
    file_id_lists = notebook.record_set.exclude(file_ids=[]).values_list("file_ids", flat=True)
    used_files = notebook.mediafile_set.filter(
        file_id__in={file_id for file_ids in file_id_lists for file_id in file_ids},
        received_bytes=F("size_bytes"),
    )
    used_files.exclude(unused_since=None).update(unused_since=None)

    now = timezone.now()
    unused_files = notebook.mediafile_set.exclude(id__in=used_files)
    unused_files.filter(unused_since=None).update(unused_since=now)
    delete_media_files(unused_files.filter(unused_since__lt=now - settings.FILE_GRACE_PERIOD))


def erase_directory(directory: str) -> None:
    storage.erase_directory(directory)
    PendingErasure.objects.filter(directory=directory).delete()
