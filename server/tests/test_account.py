from functools import partial

import pytest
from django.core.management import CommandError, call_command

from accounts.models import User
from backup.models import MediaFile, PendingErasure, Record
from tests.support.devices import EMAIL, Device, run_concurrently
from tests.support.payloads import build_folder, build_image


def test_erases_the_account_with_its_records_and_files(device, list_stored_objects):
    device.upload(build_image(), "image/jpeg")
    device.push(build_folder())

    assert device.delete("/account").status_code == 204

    assert [model.objects.count() for model in (User, Record, MediaFile)] == [0, 0, 0]
    assert list_stored_objects() == []
    assert not PendingErasure.objects.exists()


def test_signs_out_every_device(device, second_device):
    device.delete("/account")

    assert second_device.get("/backup/usage").status_code == 401


def test_leaves_another_account_intact(device, other_account):
    file_id = other_account.upload(b"theirs")
    other_account.push(build_folder())
    device.put_media(file_id, b"mine")

    device.delete("/account")

    assert other_account.download(file_id) == b"theirs"
    assert len(other_account.pull()["records"]) == 1


def test_a_new_account_with_the_same_address_refuses_the_old_cursor(device):
    cursor = device.pull()["cursor"]
    device.delete("/account")

    assert Device(EMAIL).pull(cursor)["code"] == "foreign_cursor"


def test_concurrent_writes_leave_nothing_behind(device):
    body = {"records": [build_folder()]}
    pushes = [partial(Device(EMAIL).post, "/backup/changes", body) for _ in range(4)]

    responses = run_concurrently([partial(device.delete, "/account"), *pushes])

    assert responses[0].status_code == 204
    assert {response.status_code for response in responses[1:]} <= {200, 401}
    assert not Record.objects.exists()


def test_management_command_erases_an_account(device, list_stored_objects):
    device.upload()

    call_command("delete_account", "Student@School.example")

    assert (User.objects.count(), list_stored_objects()) == (0, [])


def test_management_command_reports_an_unknown_address():
    with pytest.raises(CommandError, match="No account"):
        call_command("delete_account", EMAIL)
