import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

IMAGE_FORMATS_BY_MIME = {"image/jpeg": "JPEG", "image/png": "PNG"}
MIME_TYPES = [
    *IMAGE_FORMATS_BY_MIME,
    "video/mp4",
    "video/quicktime",
    "video/webm",
    "audio/mp4",
    "audio/webm",
]


class Notebook(models.Model):
    """The backup of one account. Its primary key is the user id.

    Every write to the account's records or files holds this row's lock until it commits.
    """

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, primary_key=True, on_delete=models.CASCADE
    )
    last_revision = models.BigIntegerField(default=0)
    record_bytes = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return str(self.pk)


class Record(models.Model):
    """The current version of a folder, class, block or agenda item.

    The timestamps are the phone's, in milliseconds since the Unix epoch.
    """

    notebook = models.ForeignKey(Notebook, on_delete=models.CASCADE, db_index=False)
    record_id = models.UUIDField()
    type = models.CharField(max_length=16)
    schema_version = models.PositiveSmallIntegerField()
    revision = models.BigIntegerField()
    write_id = models.UUIDField()
    ancestor_write_ids = ArrayField(models.UUIDField(), default=list)
    created_at = models.BigIntegerField()
    updated_at = models.BigIntegerField()
    deleted_at = models.BigIntegerField(null=True)
    purged_at = models.BigIntegerField(null=True)
    # ASCII JSON, because jsonb rejects the NUL and lone surrogates that pasted text can hold.
    # Empty on a tombstone.
    data_json = models.TextField(blank=True)
    size_bytes = models.PositiveIntegerField()
    file_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["notebook", "record_id"], name="unique_record_id"),
            models.UniqueConstraint(fields=["notebook", "revision"], name="unique_record_revision"),
        ]

    def __str__(self) -> str:
        return f"{self.type} {self.record_id}"


class Commit(models.Model):
    """One transaction in the account's history: the revisions up to `last_revision`.

    Its id is random, so a revision number reissued after a database restore has a new cursor.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    notebook = models.ForeignKey(Notebook, on_delete=models.CASCADE, db_index=False)
    last_revision = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["notebook", "last_revision"], name="unique_commit_revision"
            )
        ]

    def __str__(self) -> str:
        return f"revision {self.last_revision}"


class MediaFile(models.Model):
    """A file, stored as consecutive parts. The last part is added only once it is verified."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    notebook = models.ForeignKey(Notebook, on_delete=models.CASCADE, db_index=False)
    file_id = models.UUIDField()
    mime = models.CharField(max_length=32)
    size_bytes = models.BigIntegerField()
    received_bytes = models.BigIntegerField(default=0)
    thumbnail_name = models.CharField(max_length=160, blank=True)
    # The start of the grace period. Null while the file is complete and a record references it.
    unused_since = models.DateTimeField(null=True, default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["notebook", "file_id"], name="unique_file_id")
        ]

    def __str__(self) -> str:
        return str(self.file_id)

    @property
    def is_complete(self) -> bool:
        return self.received_bytes == self.size_bytes

    @property
    def is_image(self) -> bool:
        return self.mime in IMAGE_FORMATS_BY_MIME

    @property
    def directory(self) -> str:
        return f"{self.notebook_id}/{self.id}"


class MediaPart(models.Model):
    """The bytes of a file from `start` up to, and not including, `stop`."""

    media_file = models.ForeignKey(
        MediaFile, on_delete=models.CASCADE, related_name="parts", db_index=False
    )
    start = models.BigIntegerField()
    stop = models.BigIntegerField()
    object_name = models.CharField(max_length=160)

    class Meta:
        ordering = ["start"]
        constraints = [
            models.UniqueConstraint(fields=["media_file", "start"], name="unique_part_start")
        ]

    def __str__(self) -> str:
        return self.object_name


class PendingErasure(models.Model):
    """A storage directory whose rows are deleted. It outlives a lost task or a storage outage."""

    directory = models.CharField(primary_key=True, max_length=160)

    def __str__(self) -> str:
        return self.directory
