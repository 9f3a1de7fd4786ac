from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from backup.models import Record
from tests.support.devices import EMAIL, Device, run_concurrently
from tests.support.payloads import (
    TIMESTAMP,
    build_audio_block,
    build_folder,
    build_text_block,
    build_tombstone,
    generate_id,
)


def get_statuses(results):
    return [result["status"] for result in results]


def test_each_accepted_write_takes_the_next_revision(device):
    first, second, third = build_folder(), build_folder(), build_folder()

    results = device.push(first, second) + device.push(third)

    assert results == [
        {"id": first["id"], "status": "accepted", "revision": 1},
        {"id": second["id"], "status": "accepted", "revision": 2},
        {"id": third["id"], "status": "accepted", "revision": 3},
    ]


def test_a_repeated_write_succeeds_without_a_new_revision(device):
    folder = build_folder()
    first_results = device.push(folder)

    assert device.push(folder) == first_results
    assert device.push(build_folder())[0]["revision"] == 2


@pytest.mark.parametrize("base_revision", [None, 1, 3])
def test_a_stale_write_is_refused_with_the_current_record(device, base_revision):
    folder = build_folder("Maths")
    device.push(folder)
    device.push(build_folder("Algebra", id=folder["id"], baseRevision=1))

    (result,) = device.push(build_folder("Geometry", id=folder["id"], baseRevision=base_revision))

    assert result["status"] == "stale_revision"
    assert (result["current"]["revision"], result["current"]["data"]["name"]) == (2, "Algebra")


def test_a_record_lists_its_last_16_previous_writes(device):
    folder_id = generate_id()
    versions = [build_folder(id=folder_id, baseRevision=revision) for revision in range(18)]
    for version in versions:
        device.push(version)

    (record,) = device.pull()["records"]

    assert record["ancestorWriteIds"] == [version["writeId"] for version in versions[1:17]]


def test_a_record_that_the_server_lost_is_accepted_with_any_base_revision(device):
    assert get_statuses(device.push(build_folder(baseRevision=40))) == ["accepted"]


def test_only_one_concurrent_edit_of_a_revision_is_accepted(device):
    folder = build_folder()
    device.push(folder)
    edits = [build_folder(id=folder["id"], baseRevision=1) for _ in range(6)]

    batches = run_concurrently([partial(Device(EMAIL).push, edit) for edit in edits])

    assert sorted(result["status"] for (result,) in batches) == (
        ["accepted"] + ["stale_revision"] * 5
    )


def test_a_bad_record_does_not_fail_its_batch(device):
    results = device.push(build_folder(), build_folder(name=7), None, [], build_folder())

    assert get_statuses(results) == ["accepted", "rejected", "rejected", "rejected", "accepted"]


def test_an_id_can_appear_once_in_a_batch(device):
    folder = build_folder()

    results = device.push(folder, build_folder(id=folder["id"]))

    assert (get_statuses(results), results[1]["field"]) == (["accepted", "rejected"], "id")


def test_a_record_cannot_change_type(device):
    folder = build_folder()
    device.push(folder)

    (result,) = device.push(build_text_block(id=folder["id"], baseRevision=1))

    assert (result["status"], result["field"]) == ("rejected", "type")


@pytest.mark.parametrize("deleted_at", [None, TIMESTAMP])
def test_a_block_waits_for_its_files(device, deleted_at):
    file_id = generate_id()
    device.put_chunk(file_id, b"01234", start=0, file_bytes=10)

    (result,) = device.push(build_audio_block(file_id, deletedAt=deleted_at))

    assert (result["status"], result["missingFileIds"]) == ("media_missing", [file_id])


def test_a_tombstone_does_not_wait_for_files(device):
    tombstone = build_tombstone(build_audio_block(generate_id()), base_revision=None)

    assert get_statuses(device.push(tombstone)) == ["accepted"]


def test_a_purge_erases_the_content(device):
    block = build_text_block("private")
    device.push(block)

    device.push(build_tombstone(block, base_revision=1))

    assert Record.objects.get().data_json == ""
    assert device.pull()["records"][0]["data"] is None


def test_returns_the_latest_cursor_to_an_up_to_date_device(device):
    body = {"records": [build_folder()], "cursor": device.pull()["cursor"]}

    cursor = device.post("/backup/changes", body).json()["cursor"]

    assert cursor == device.pull()["cursor"]


def test_returns_no_cursor_to_a_device_that_must_pull(device, second_device):
    body = {"records": [build_folder()], "cursor": device.pull()["cursor"]}
    second_device.push(build_folder())

    assert device.post("/backup/changes", body).json()["cursor"] is None


def test_a_foreign_cursor_writes_nothing(device, other_account):
    body = {"records": [build_folder()], "cursor": other_account.pull()["cursor"]}

    response = device.post("/backup/changes", body)

    assert (response.status_code, response.json()["code"]) == (409, "foreign_cursor")
    assert device.pull()["records"] == []


def test_two_accounts_can_use_the_same_record_id(device, other_account):
    folder = build_folder("Maths")
    device.push(folder)

    results = other_account.push(build_folder("History", id=folder["id"]))

    assert results == [{"id": folder["id"], "status": "accepted", "revision": 1}]
    assert device.pull()["records"][0]["data"]["name"] == "Maths"


def test_a_block_cannot_use_the_file_of_another_account(device, other_account):
    block = build_audio_block(other_account.upload())

    assert get_statuses(device.push(block)) == ["media_missing"]


def test_refuses_more_than_500_records(device):
    response = device.post("/backup/changes", {"records": [{}] * 501})

    assert response.status_code == 413
    assert response.json() == {
        "code": "batch_too_large",
        "detail": "The batch exceeds the limit of 500 records.",
        "limit": 500,
    }


def test_refuses_only_the_record_that_is_too_large(device, settings):
    settings.MAX_RECORD_BYTES = 1000

    results = device.push(build_text_block("a" * 1000), build_text_block())

    assert get_statuses(results) == ["rejected", "accepted"]
    assert (results[0]["code"], results[0]["limit"]) == ("record_too_large", 1000)


def test_a_full_account_accepts_a_purge_but_no_new_content(device, settings):
    block = build_text_block()
    device.push(block)
    settings.MAX_ACCOUNT_BYTES = 1

    results = device.push(build_folder(), build_tombstone(block, base_revision=1))

    assert (results[0]["code"], results[1]["status"]) == ("quota_exceeded", "accepted")


def test_bounds_the_size_of_current_records_in_a_response(device, settings):
    blocks = [build_text_block("a" * 1000) for _ in range(2)]
    device.push(*blocks)
    settings.MAX_BATCH_BYTES = 3000

    results = device.push(*(build_text_block(id=block["id"]) for block in blocks))

    assert (results[0]["status"], results[1]["code"]) == ("stale_revision", "response_too_large")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (b"{", "parse_error"),
        (b"\xff", "parse_error"),
        (b"[" * 10_000, "parse_error"),
        (b"[]", "invalid"),
        (b"null", "invalid"),
        (b'{"records": {}}', "invalid"),
    ],
    ids=["truncated", "not UTF-8", "deeply nested", "array", "null", "records object"],
)
def test_rejects_a_malformed_body(device, body, expected_code):
    response = device.post("/backup/changes", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


def test_query_count_does_not_grow_with_the_batch(device):
    file_id = device.upload()

    def count_queries(block_count):
        stored_blocks = [build_audio_block(file_id) for _ in range(block_count)]
        device.push(*stored_blocks)
        stale_blocks = [build_audio_block(file_id, id=block["id"]) for block in stored_blocks]
        new_blocks = [build_audio_block(file_id) for _ in range(block_count)]
        with CaptureQueriesContext(connection) as queries:
            device.push(*stale_blocks, *new_blocks)
        return len(queries)

    assert 0 < count_queries(1) == count_queries(250)
