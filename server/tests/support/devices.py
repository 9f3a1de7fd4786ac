import json
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx
import pytest
from asgiref.sync import async_to_sync
from django.db import connection
from rest_framework.test import APIClient
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from accounts.sessions import create_session, issue_token
from tests.support.payloads import build_chunk_headers, generate_id
from tests.support.processes import TIMEOUT_SECONDS

EMAIL = "student@school.example"
OTHER_EMAIL = "other-student@school.example"


class Device(APIClient):
    """A signed-in client that calls Django in this process."""

    def __init__(self, email):
        super().__init__()
        self.device_session = create_session(email)
        self.token = issue_token(self.device_session)
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {self.token}")

    def push(self, *records):
        """Return the result for each record."""
        return self.post("/backup/changes", {"records": records}).json()["results"]

    def pull(self, cursor=""):
        return self.get("/backup/changes", {"since": cursor}).json()

    def put_media(self, file_id, content, mime="audio/mp4", headers=None):
        return self.put(f"/backup/media/{file_id}", content, content_type=mime, headers=headers)

    def put_chunk(self, file_id, chunk, start, file_bytes, mime="audio/mp4"):
        return self.put_media(file_id, chunk, mime, build_chunk_headers(chunk, start, file_bytes))

    def upload(self, content=b"0123456789", mime="audio/mp4"):
        """Upload a new file and return its id."""
        return self.put_media(generate_id(), content, mime).json()["remoteId"]

    def download(self, file_id):
        return read_body(self.get(f"/backup/media/{file_id}"))

    def connect_http(self, api):
        """Return a client with this device's token for a running API process."""
        return open_http_client(api, {"Authorization": f"Bearer {self.token}"})

    def connect_live(self, api):
        return open_live_socket(api, self.token)


def open_http_client(api, headers=None):
    return httpx.Client(base_url=api.url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False)


def open_live_socket(api, token):
    return connect(
        f"ws://127.0.0.1:{api.port}/backup/live",
        subprotocols=["pauta.v1", f"bearer.{token}"],
        open_timeout=TIMEOUT_SECONDS,
        proxy=None,
    )


def receive_message(live_socket):
    return json.loads(live_socket.recv(TIMEOUT_SECONDS))


def wait_for_close_code(live_socket):
    with pytest.raises(ConnectionClosed) as error:
        receive_message(live_socket)
    return error.value.rcvd.code


@async_to_sync
async def read_body(streaming_response):
    return b"".join([block async for block in streaming_response])


def run_concurrently(operations):
    """Start all operations at once, each in its own thread, and return their results."""
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        try:
            return operation()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))
