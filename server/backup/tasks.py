import uuid

from celery import shared_task

from backup import erasure
from backup.media.images import get_or_create_thumbnail
from backup.models import MediaFile, PendingErasure
from core.errors import UnavailableError


@shared_task(autoretry_for=(UnavailableError,), retry_backoff=10, max_retries=5)
def create_thumbnail(media_file_id: uuid.UUID) -> None:
    media_file = MediaFile.objects.filter(id=media_file_id, thumbnail_name="").first()
    if media_file is not None:
        get_or_create_thumbnail(media_file)


@shared_task(autoretry_for=(UnavailableError,), retry_backoff=10, max_retries=5)
def erase_directory(directory: str) -> None:
    erasure.erase_directory(directory)


@shared_task
def erase_pending_directories() -> None:
    for directory in PendingErasure.objects.values_list("directory", flat=True):
        erase_directory.delay(directory)


@shared_task
def delete_unused_files() -> None:
    for user_id in MediaFile.objects.values_list("notebook_id", flat=True).distinct():
        erasure.sweep_files(user_id)
