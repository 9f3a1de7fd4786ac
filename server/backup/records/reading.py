import uuid
from dataclasses import dataclass

from backup.models import Record
from backup.records.cursors import find_cursor, resolve_cursor

MAX_PAGE_RECORD_COUNT = 500
MAX_PAGE_BYTES = 8 * 1024**2


@dataclass
class ChangePage:
    records: list[Record]
    cursor: str
    has_more: bool


def read_changes(user_id: uuid.UUID, cursor: str) -> ChangePage:
    """Return the records written after cursor, in revision order.

    Writes commit in revision order, so a page never skips one. A record that is overwritten
    between the two queries leaves this page and appears in a later one.
    """
    last_revision = resolve_cursor(user_id, cursor)
    changes = Record.objects.filter(notebook_id=user_id, revision__gt=last_revision).order_by(
        "revision"
    )
    sizes = list(changes.values_list("revision", "size_bytes")[: MAX_PAGE_RECORD_COUNT + 1])

    page_bytes = 0
    record_count = 0
    for revision, size_bytes in sizes[:MAX_PAGE_RECORD_COUNT]:
        if record_count > 0 and page_bytes + size_bytes > MAX_PAGE_BYTES:
            break
        page_bytes += size_bytes
        record_count += 1
        last_revision = revision

    records = list(changes.filter(revision__lte=last_revision)) if record_count else []
    return ChangePage(
        records=records,
        cursor=find_cursor(user_id, last_revision),
        has_more=len(sizes) > len(records),
    )
