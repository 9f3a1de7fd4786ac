from datetime import timedelta

import pytest
from django.db.models import F
from django.utils import timezone

from accounts.models import DeviceSession, RateLimitCounter, SignInCode
from accounts.tasks import delete_expired_credentials
from backup.models import MediaFile
from backup.tasks import delete_unused_files, erase_pending_directories
from config import celery_app
from tests.support.payloads import TIMESTAMP, build_audio_block, build_tombstone, generate_id

CREDENTIAL_MODELS = (SignInCode, DeviceSession, RateLimitCounter)


def run_cleanup_after(day_count):
    MediaFile.objects.update(unused_since=F("unused_since") - timedelta(days=day_count))
    delete_unused_files()
    erase_pending_directories()


def test_every_scheduled_task_exists(settings):
    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)


def test_deletes_expired_credentials(device, request_code):
    request_code()
    for model in CREDENTIAL_MODELS:
        model.objects.update(expires_at=timezone.now())

    delete_expired_credentials()

    assert [model.objects.count() for model in CREDENTIAL_MODELS] == [0, 0, 0]


def test_keeps_current_credentials(device, request_code):
    request_code()

    delete_expired_credentials()

    assert [model.objects.count() for model in CREDENTIAL_MODELS] == [1, 1, 2]


@pytest.mark.parametrize(("day_count", "expected_object_count"), [(6, 2), (8, 0)])
def test_deletes_unreferenced_and_abandoned_uploads_after_seven_days(
    device, list_stored_objects, day_count, expected_object_count
):
    device.upload()
    device.put_chunk(generate_id(), b"0123", start=0, file_bytes=10)

    run_cleanup_after(day_count)

    assert len(list_stored_objects()) == MediaFile.objects.count() == expected_object_count


@pytest.mark.parametrize("deleted_at", [None, TIMESTAMP])
def test_keeps_the_file_of_a_live_or_deleted_block(device, deleted_at):
    file_id = device.upload(b"recording")
    device.push(build_audio_block(file_id, deletedAt=deleted_at))

    run_cleanup_after(8)
    run_cleanup_after(8)

    assert device.download(file_id) == b"recording"


def test_the_grace_period_of_a_purged_file_starts_after_the_purge(device, list_stored_objects):
    block = build_audio_block(device.upload())
    device.push(block)
    device.push(build_tombstone(block, base_revision=1))

    run_cleanup_after(8)
    assert len(list_stored_objects()) == 1

    run_cleanup_after(8)
    assert list_stored_objects() == []


def test_keeps_a_file_that_another_block_still_references(device):
    file_id = device.upload(b"recording")
    purged_block = build_audio_block(file_id)
    device.push(purged_block, build_audio_block(file_id))
    device.push(build_tombstone(purged_block, base_revision=1))

    run_cleanup_after(8)
    run_cleanup_after(8)

    assert device.download(file_id) == b"recording"


def test_a_reference_in_another_account_does_not_keep_a_file(device, other_account):
    file_id = device.upload(b"mine")
    other_account.put_media(file_id, b"theirs")
    other_account.push(build_audio_block(file_id))

    run_cleanup_after(8)

    assert device.head(f"/backup/media/{file_id}").status_code == 404
    assert other_account.download(file_id) == b"theirs"
