import pytest

from backup.models import PendingErasure
from tests.support.devices import EMAIL, wait_for_close_code
from tests.support.payloads import build_folder, build_image, generate_id
from tests.support.processes import run_api


@pytest.fixture(scope="module")
def api(django_db_setup, tmp_path_factory, closed_port, inbox):
    directory = tmp_path_factory.mktemp("redis-outage")
    environment = {
        "REDIS_URL": f"redis://127.0.0.1:{closed_port}",
        "EMAIL_URL": inbox.url,
        "MEDIA_ROOT": str(directory / "media"),
    }
    with run_api(environment, directory) as service:
        yield service


@pytest.fixture
def client(api, device):
    with device.connect_http(api) as client:
        yield client


def test_sign_in_works(client, inbox):
    client.post("/auth/request-code", json={"email": EMAIL})

    response = client.post(
        "/auth/verify", json={"email": EMAIL, "code": inbox.wait_for_code(EMAIL)}
    )

    assert response.status_code == 200


def test_sign_in_reports_an_smtp_failure(client, inbox):
    inbox.failure_count = 1

    assert client.post("/auth/request-code", json={"email": EMAIL}).status_code == 503


def test_records_back_up_and_restore(client):
    folder = build_folder()

    assert client.post("/backup/changes", json={"records": [folder]}).status_code == 200
    assert client.get("/backup/changes").json()["records"][0]["id"] == folder["id"]


def test_images_back_up_and_restore(client):
    path = f"/backup/media/{generate_id()}"

    response = client.put(path, content=build_image(), headers={"Content-Type": "image/jpeg"})

    assert response.status_code == 200
    assert client.get(path).content == build_image()
    assert client.get(f"{path}/thumbnail").status_code == 200


def test_account_deletion_leaves_its_erasure_pending(client, device):
    assert client.delete("/account").status_code == 204
    assert PendingErasure.objects.get().directory == str(device.device_session.user_id)


def test_live_socket_asks_to_reconnect_later(api, device):
    with device.connect_live(api) as live_socket:
        assert wait_for_close_code(live_socket) == 1013
