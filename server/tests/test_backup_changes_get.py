from functools import partial

import pytest

from backup.models import Commit, Notebook, Record
from tests.support.devices import EMAIL, Device, run_concurrently
from tests.support.payloads import build_folder, build_text_block


def get_ids(records):
    return [record["id"] for record in records]


def test_a_new_account_has_a_usable_cursor(device):
    page = device.pull()

    assert (page["records"], page["hasMore"]) == ([], False)
    assert device.pull(page["cursor"]) == page


def test_returns_only_what_changed_after_the_cursor(device):
    edited_folder = build_folder()
    device.push(edited_folder, build_folder())
    cursor = device.pull()["cursor"]
    device.push(build_folder("Algebra", id=edited_folder["id"], baseRevision=1))

    assert get_ids(device.pull(cursor)["records"]) == [edited_folder["id"]]


def test_a_page_has_at_most_500_records(device):
    folders = [build_folder() for _ in range(501)]
    device.push(*folders[:300])
    device.push(*folders[300:])

    first_page = device.pull()
    second_page = device.pull(first_page["cursor"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (500, True)
    assert get_ids(first_page["records"] + second_page["records"]) == get_ids(folders)
    assert not second_page["hasMore"]


def test_a_record_larger_than_a_page_gets_its_own_page(device):
    large_block = build_text_block("a" * 5 * 1024**2)
    device.push(large_block, build_folder())

    page = device.pull()

    assert (get_ids(page["records"]), page["hasMore"]) == ([large_block["id"]], True)


def test_does_not_return_the_records_of_another_account(device, other_account):
    other_account.push(build_folder())

    assert device.pull()["records"] == []


def test_refuses_the_cursor_of_another_account(device, other_account):
    device.push(build_folder())
    other_account.push(build_folder())

    assert device.pull(other_account.pull()["cursor"])["code"] == "foreign_cursor"


@pytest.mark.parametrize("cursor", ["1", "\0", "9" * 5000, f"1-{'0' * 32}"], ids=len)
def test_refuses_a_cursor_that_it_never_issued(device, cursor):
    assert device.get("/backup/changes", {"since": cursor}).status_code == 409


def test_refuses_a_cursor_lost_in_a_database_restore_after_its_revision_is_reissued(device):
    device.push(build_folder())
    dumped_cursor = device.pull()["cursor"]
    device.push(build_folder())
    lost_cursor = device.pull()["cursor"]

    Record.objects.filter(revision=2).delete()
    Commit.objects.filter(last_revision=2).delete()
    Notebook.objects.update(last_revision=1)
    device.push(build_folder(), build_folder())

    assert device.pull(lost_cursor)["code"] == "foreign_cursor"
    assert len(device.pull(dumped_cursor)["records"]) == 2


def test_a_reader_misses_no_change_of_concurrent_writers(device):
    writer_count = 6
    written_ids = {}
    pulled_ids = {}
    finished_writers = []

    def write_and_edit_folders(writer):
        try:
            for _ in range(10):
                folder = build_folder()
                (result,) = writer.push(folder)
                records = [build_folder(id=folder["id"], baseRevision=result["revision"])]
                records.append(build_folder())
                writer.push(*records)
                written_ids.update({record["id"]: record["writeId"] for record in records})
        finally:
            finished_writers.append(writer)

    def pull_until_writers_finish():
        cursor = ""
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = len(finished_writers) == writer_count
            page = device.pull(cursor)
            pulled_ids.update({record["id"]: record["writeId"] for record in page["records"]})
            cursor = page["cursor"]

    writers = [partial(write_and_edit_folders, Device(EMAIL)) for _ in range(writer_count)]
    run_concurrently([*writers, pull_until_writers_finish])

    assert len(written_ids) == 120
    assert pulled_ids == written_ids
