"""A real API process and Celery worker, with Redis and a local SMTP server."""

import os
import re
from types import SimpleNamespace

import pytest

from backup.models import MediaFile, PendingErasure
from tests.support.devices import EMAIL, open_http_client, open_live_socket, receive_message
from tests.support.payloads import build_image, build_text_block, generate_id
from tests.support.processes import run_api, run_worker, wait_until


@pytest.fixture(scope="module")
def deployment(django_db_setup, tmp_path_factory, inbox):
    directory = tmp_path_factory.mktemp("worker")
    environment = {
        "MEDIA_ROOT": str(directory / "media"),
        "REDIS_KEY_PREFIX": f"{os.environ['REDIS_KEY_PREFIX']}-worker",
    }
    # Only the worker can reach the SMTP server.
    with (
        run_worker(environment | {"EMAIL_URL": inbox.url}, directory) as worker,
        run_api(environment, directory) as api,
    ):
        yield SimpleNamespace(api=api, worker=worker, media_directory=directory / "media")


@pytest.fixture
def client(deployment):
    with open_http_client(deployment.api) as client:
        yield client


def test_delivers_a_spanish_email(client, inbox):
    client.post("/auth/request-code", json={"email": EMAIL}, headers={"Accept-Language": "es"})

    message = inbox.wait_for_message(EMAIL)

    assert message["Subject"] == "Tu código para entrar en Pauta"
    assert message["From"] == "pauta@school.example"
    assert "durante 10 minutos" in message.get_content()


def test_delivers_a_working_code_after_an_smtp_failure(client, inbox):
    inbox.failure_count = 1
    client.post("/auth/request-code", json={"email": EMAIL})

    response = client.post(
        "/auth/verify", json={"email": EMAIL, "code": inbox.wait_for_code(EMAIL)}
    )

    assert (inbox.failure_count, response.status_code) == (0, 200)


def test_stores_a_thumbnail_and_erases_it_with_the_account(deployment, device):
    account_directory = deployment.media_directory / str(device.device_session.user_id)
    with device.connect_http(deployment.api) as client:
        headers = {"Content-Type": "image/jpeg"}
        client.put(f"/backup/media/{generate_id()}", content=build_image(), headers=headers)
        thumbnail_name = wait_until(lambda: MediaFile.objects.get().thumbnail_name)
        assert (deployment.media_directory / thumbnail_name).is_file()

        client.delete("/account")
        wait_until(lambda: not PendingErasure.objects.exists())

    assert not account_directory.exists()


def test_logs_hold_no_code_token_or_note_content(deployment, client, inbox):
    client.post("/auth/request-code", json={"email": EMAIL})
    code = inbox.wait_for_code(EMAIL)
    token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json()["token"]
    records = [build_text_block("private note"), build_text_block("private note", id="invalid")]
    client.post(
        "/backup/changes", json={"records": records}, headers={"Authorization": f"Bearer {token}"}
    )
    with open_live_socket(deployment.api, token) as live_socket:
        receive_message(live_socket)

    logs = deployment.api.log_path.read_text() + deployment.worker.log_path.read_text()

    assert "/backup/changes" in logs
    assert "send_sign_in_code" in logs
    assert not re.search(rf"\b{code}\b", logs)
    assert token not in logs
    assert "private note" not in logs
