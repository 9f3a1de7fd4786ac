"""Each request here sends its headers and no body, so a reply proves that none was awaited."""

import http.client
import json
from contextlib import closing

import pytest

from tests.support.payloads import generate_id
from tests.support.processes import TIMEOUT_SECONDS

MIB = 1024**2
MEDIA_PATH = f"/backup/media/{generate_id()}"


def send_headers(api, method, path, headers):
    connection = http.client.HTTPConnection("127.0.0.1", api.port, timeout=TIMEOUT_SECONDS)
    with closing(connection):
        connection.request(method, path, headers=headers)
        response = connection.getresponse()
        return response, json.load(response)


@pytest.mark.parametrize(
    ("method", "path", "content_length", "expected_code", "expected_limit"),
    [
        ("PUT", MEDIA_PATH, 2048 * MIB + 1, "file_too_large", 2048 * MIB),
        ("PUT", MEDIA_PATH, 1024 * MIB + 1, "quota_exceeded", 1024 * MIB),
        ("POST", "/backup/changes", 32 * MIB + 1, "batch_too_large", 32 * MIB),
        ("PUT", f"/backup/blocks/{generate_id()}", 17 * MIB, "record_too_large", 16 * MIB),
        ("POST", "/auth/verify", MIB, "request_too_large", 65536),
    ],
    ids=["file", "quota", "batch", "record", "other route"],
)
def test_refuses_an_oversized_body(
    api, device, method, path, content_length, expected_code, expected_limit
):
    headers = {"Authorization": f"Bearer {device.token}", "Content-Length": content_length}

    response, error = send_headers(api, method, path, headers)

    assert (response.status, error["code"], error["limit"]) == (413, expected_code, expected_limit)


def test_refuses_a_large_body_without_a_token(api):
    response, error = send_headers(api, "PUT", MEDIA_PATH, {"Content-Length": MIB})

    assert (response.status, error["code"]) == (401, "not_authenticated")


def test_refuses_a_body_of_unknown_length(api):
    response, error = send_headers(api, "POST", "/auth/verify", {"Transfer-Encoding": "chunked"})

    assert (response.status, error["code"]) == (411, "length_required")


def test_a_browser_can_read_the_refusal(api):
    headers = {"Content-Length": MIB, "Origin": "http://localhost:8082"}

    response, _ = send_headers(api, "PUT", MEDIA_PATH, headers)

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8082"
