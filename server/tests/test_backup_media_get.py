import os
from contextlib import ExitStack

import pytest

from tests.support.devices import read_body
from tests.support.payloads import generate_id


@pytest.fixture
def path(device):
    """The path of the file 0123456789, which is stored in two parts."""
    file_id = generate_id()
    device.put_chunk(file_id, b"0123", start=0, file_bytes=10)
    device.put_chunk(file_id, b"456789", start=4, file_bytes=10)
    return f"/backup/media/{file_id}"


def test_streams_the_whole_file(device, path):
    response = device.get(path, headers={"Accept": "audio/*"})

    assert (response.status_code, read_body(response)) == (200, b"0123456789")
    assert (response["Content-Type"], response["Content-Length"]) == ("audio/mp4", "10")


@pytest.mark.parametrize(
    ("range_header", "expected_body", "expected_range"),
    [
        ("bytes=0-0", b"0", "bytes 0-0/10"),
        ("bytes=2-5", b"2345", "bytes 2-5/10"),
        ("bytes=4-", b"456789", "bytes 4-9/10"),
        ("bytes=-3", b"789", "bytes 7-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
    ],
)
def test_streams_a_range(device, path, range_header, expected_body, expected_range):
    response = device.get(path, headers={"Range": range_header})

    assert (response.status_code, read_body(response)) == (206, expected_body)
    assert response["Content-Range"] == expected_range


@pytest.mark.parametrize("range_header", ["bytes=5-2", "bytes=0-1,4-5", "bytes=-", "items=1-2"])
def test_ignores_an_unsupported_range(device, path, range_header):
    assert device.get(path, headers={"Range": range_header}).status_code == 200


def test_refuses_a_range_past_the_end(device, path):
    response = device.get(path, headers={"Range": "bytes=10-"})

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */10")


def test_a_browser_cannot_render_the_file_as_a_page(device):
    response = device.get(f"/backup/media/{device.upload(b'<script>alert(1)</script>')}")

    assert response["Content-Disposition"] == "attachment"
    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["Content-Security-Policy"] == "default-src 'none'; sandbox"


def test_the_file_of_another_account_is_not_found(other_account, path):
    assert other_account.get(path).status_code == 404


def test_an_incomplete_file_is_not_found(device):
    file_id = generate_id()
    device.put_chunk(file_id, b"0123", start=0, file_bytes=10)

    assert device.get(f"/backup/media/{file_id}").status_code == 404


def test_reports_a_storage_failure_before_streaming(device, path, list_stored_objects):
    for object_path in list_stored_objects():
        object_path.unlink()

    assert device.get(path).status_code == 503


def test_stalled_downloads_do_not_exhaust_the_database_pool(device, api, settings):
    path = f"/backup/media/{generate_id()}"
    pool_size = settings.DATABASES["default"]["OPTIONS"]["pool"]["max_size"]

    with device.connect_http(api) as client, ExitStack() as downloads:
        client.put(path, content=os.urandom(30_000_000), headers={"Content-Type": "video/mp4"})
        for _ in range(pool_size):
            downloads.enter_context(client.stream("GET", path))

        assert client.get("/health").status_code == 200
