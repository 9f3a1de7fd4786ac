"""A cursor names one revision of one history of one account."""

import re
import uuid

from backup.models import Commit
from core.errors import ConflictError

CURSOR_PATTERN = re.compile(r"([0-9]{1,18})-[0-9a-f]{32}")


def find_cursor(user_id: uuid.UUID, revision: int) -> str:
    """Return the cursor for revision, or an empty string if the history does not include it."""
    if revision == 0:
        return f"0-{user_id.hex}"
    commits = Commit.objects.filter(notebook_id=user_id, last_revision__gte=revision)
    commit = commits.order_by("last_revision").first()
    return f"{revision}-{commit.id.hex}" if commit else ""


def resolve_cursor(user_id: uuid.UUID, cursor: str) -> int:
    """Return the revision of cursor, which is 0 for an empty one."""
    if not cursor:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None or find_cursor(user_id, int(match[1])) != cursor:
        raise ConflictError("foreign_cursor", "The cursor is not in this account's history.")
    return int(match[1])
