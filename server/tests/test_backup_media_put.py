import os
from functools import partial

import pytest

from tests.support.devices import EMAIL, Device, run_concurrently
from tests.support.payloads import build_chunk_headers, build_image, generate_id

FILE_ID = generate_id()


def get_error(response):
    return response.status_code, response.json()["code"]


def test_stores_a_whole_file(device):
    response = device.put_media(FILE_ID, b"0123456789", "audio/webm;codecs=opus")

    assert (response.status_code, response.json()) == (200, {"remoteId": FILE_ID})
    assert device.download(FILE_ID) == b"0123456789"


def test_returns_the_remote_id_only_after_the_last_chunk(device):
    first = device.put_chunk(FILE_ID, b"0123", start=0, file_bytes=10)
    last = device.put_chunk(FILE_ID, b"456789", start=4, file_bytes=10)

    assert (first.status_code, first.json()) == (202, {"receivedBytes": 4})
    assert (last.status_code, last.json()) == (200, {"remoteId": FILE_ID})


def test_resumes_after_a_connection_cut_in_the_middle_of_a_chunk(device, api):
    content = os.urandom(3_000_000)
    path = f"/backup/media/{FILE_ID}"

    def build_headers(start, stop):
        headers = build_chunk_headers(content[start:stop], start, len(content))
        return headers | {"Content-Type": "video/mp4", "Content-Length": str(stop - start)}

    def send_partial_body():
        yield content[1_000_000:1_500_000]
        raise ConnectionAbortedError

    with device.connect_http(api) as client:
        client.put(path, content=content[:1_000_000], headers=build_headers(0, 1_000_000))
        with pytest.raises(ConnectionAbortedError):
            client.put(path, content=send_partial_body(), headers=build_headers(10**6, 2 * 10**6))

        offset = int(client.head(path).headers["Upload-Offset"])
        client.put(path, content=content[offset:], headers=build_headers(offset, len(content)))

        assert offset == 1_000_000
        assert client.get(path).content == content


def test_accepts_a_chunk_that_repeats_stored_bytes(device):
    device.put_chunk(FILE_ID, b"0123", start=0, file_bytes=10)

    device.put_chunk(FILE_ID, b"23456789", start=2, file_bytes=10)

    assert device.download(FILE_ID) == b"0123456789"


def test_a_repeated_upload_succeeds_and_stores_nothing(device, list_stored_objects):
    device.put_media(FILE_ID, b"0123456789")

    assert device.put_media(FILE_ID, b"0123456789").json() == {"remoteId": FILE_ID}
    assert len(list_stored_objects()) == 1


def test_concurrent_copies_of_a_chunk_are_stored_once(device, list_stored_objects):
    uploads = [partial(Device(EMAIL).put_media, FILE_ID, b"0123456789") for _ in range(6)]

    responses = run_concurrently(uploads)

    assert {response.status_code for response in responses} <= {200, 409}
    assert device.download(FILE_ID) == b"0123456789"
    assert len(list_stored_objects()) == 1


def test_refuses_a_chunk_that_leaves_a_gap(device):
    device.put_chunk(FILE_ID, b"0123", start=0, file_bytes=10)

    response = device.put_chunk(FILE_ID, b"6789", start=6, file_bytes=10)

    assert get_error(response) == (409, "offset_mismatch")
    assert response.json()["receivedBytes"] == 4


@pytest.mark.parametrize(
    ("content", "mime"),
    [(b"9876543210", "audio/mp4"), (b"012", "audio/mp4"), (b"0123456789", "video/mp4")],
)
def test_a_stored_file_never_changes(device, content, mime):
    device.put_media(FILE_ID, b"0123456789", "audio/mp4")

    assert get_error(device.put_media(FILE_ID, content, mime)) == (409, "media_conflict")
    assert device.download(FILE_ID) == b"0123456789"


def test_discards_only_the_chunk_that_fails_its_digest(device, list_stored_objects):
    device.put_chunk(FILE_ID, b"0123", start=0, file_bytes=10)

    response = device.put_media(FILE_ID, b"XXXXXX", headers=build_chunk_headers(b"456789", 4, 10))

    assert get_error(response) == (400, "digest_mismatch")
    assert device.head(f"/backup/media/{FILE_ID}")["Upload-Offset"] == "4"
    assert len(list_stored_objects()) == 1


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("Content-Range", "0-3/10"),
        ("Content-Range", "bytes 0-4/10"),
        ("Content-Range", "bytes 0-3/3"),
        ("Content-Range", "bytes 0-3/*"),
        ("Content-Digest", "sha-256=:AAAA:"),
    ],
)
def test_rejects_a_malformed_header(device, name, value):
    response = device.put_media(FILE_ID, b"0123", headers={name: value})

    assert (response.status_code, response.json()["field"]) == (400, name)


def test_rejects_a_malformed_id(device):
    response = device.put_media("..", b"0123")

    assert (response.status_code, response.json()["field"]) == (400, "id")


@pytest.mark.parametrize("mime", ["text/html", "image/svg+xml"])
def test_rejects_an_unsupported_type(device, mime):
    assert device.put_media(FILE_ID, b"<svg/>", mime).status_code == 415


@pytest.mark.parametrize(
    ("content", "mime"),
    [
        (b"<html></html>", "image/jpeg"),
        (build_image("PNG"), "image/jpeg"),
        (build_image("JPEG", (640, 480))[:-1000], "image/jpeg"),
        (build_image("PNG", (640, 480))[:-500], "image/png"),
    ],
    ids=["HTML", "other format", "truncated JPEG", "truncated PNG"],
)
def test_discards_an_invalid_image(device, list_stored_objects, content, mime):
    assert get_error(device.put_media(FILE_ID, content, mime)) == (400, "invalid_media")
    assert device.head(f"/backup/media/{FILE_ID}").status_code == 404
    assert list_stored_objects() == []


def test_refuses_an_image_with_too_many_pixels(device):
    content = build_image("PNG", (8000, 8000), mode="1", color=0)

    response = device.put_media(FILE_ID, content, "image/png")

    assert (response.status_code, response.json()["limit"]) == (413, 50_000_000)


def test_refuses_an_oversized_file_at_its_first_chunk(device):
    response = device.put_chunk(FILE_ID, b"0", start=0, file_bytes=2 * 1024**3 + 1)

    assert get_error(response) == (413, "file_too_large")
    assert response.json()["detail"] == "The file exceeds the limit of 2147483648 bytes."


def test_concurrent_uploads_cannot_exceed_the_quota(settings):
    settings.MAX_ACCOUNT_BYTES = 25
    uploads = [partial(Device(EMAIL).put_chunk, generate_id(), b"0", 0, 10) for _ in range(4)]

    responses = run_concurrently(uploads)

    assert sorted(response.status_code for response in responses) == [202, 202, 413, 413]


def test_two_accounts_can_use_the_same_file_id(device, other_account):
    device.put_media(FILE_ID, b"mine")
    other_account.put_media(FILE_ID, b"theirs")

    assert (device.download(FILE_ID), other_account.download(FILE_ID)) == (b"mine", b"theirs")


def test_reports_a_storage_failure(device, settings, tmp_path):
    regular_file = tmp_path / "file"
    regular_file.touch()
    settings.MEDIA_ROOT = str(regular_file)

    assert get_error(device.put_media(FILE_ID, b"0123")) == (503, "unavailable")
