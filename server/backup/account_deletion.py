import uuid

from backup.erasure import delete_account_rows
from backup.live import announce_account_deletion
from backup.tasks import erase_directory
from core.queue import enqueue_task


def delete_account(user_id: uuid.UUID) -> None:
    """Delete the account's rows now and its files in the background."""
    delete_account_rows(user_id)
    # If the broker is down, the hourly erase_pending_directories task erases the files.
    enqueue_task(erase_directory, str(user_id))
    announce_account_deletion(user_id)
