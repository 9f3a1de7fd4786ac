"""The per-account lock and quota."""

import uuid

from django.conf import settings
from django.db.models import Sum

from accounts.sessions import InvalidTokenError
from backup.models import MediaFile, Notebook
from core.errors import LimitExceededError


class QuotaExceededError(LimitExceededError):
    def __init__(self) -> None:
        super().__init__("quota_exceeded", "The account's backup", settings.MAX_ACCOUNT_BYTES)


def get_notebook(user_id: uuid.UUID, *, lock: bool = False) -> Notebook:
    """Return the notebook, locked until the transaction ends if lock is True."""
    notebooks = Notebook.objects.select_for_update() if lock else Notebook.objects.all()
    try:
        return notebooks.get(pk=user_id)
    except Notebook.DoesNotExist as error:
        # The account was deleted after this request was authenticated.
        raise InvalidTokenError from error


def get_used_bytes(notebook: Notebook) -> int:
    """Return the size of all records and files. An unfinished upload counts in full."""
    files = MediaFile.objects.filter(notebook=notebook)
    file_bytes: int = files.aggregate(total=Sum("size_bytes", default=0))["total"]
    return notebook.record_bytes + file_bytes


def get_free_bytes(notebook: Notebook) -> int:
    limit_bytes: int = settings.MAX_ACCOUNT_BYTES
    return limit_bytes - get_used_bytes(notebook)
