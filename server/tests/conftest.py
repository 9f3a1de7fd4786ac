import os
import socket

import pytest
from rest_framework.test import APIClient

from tests.support.devices import EMAIL, OTHER_EMAIL, Device
from tests.support.mail import extract_code, run_smtp_server
from tests.support.processes import delete_redis_keys, run_api


@pytest.fixture(scope="session", autouse=True)
def clean_redis():
    yield
    delete_redis_keys(os.environ)


@pytest.fixture(autouse=True)
def commit_transactions(transactional_db):
    """Commit for real, so that other threads and processes see the rows and locks matter."""


@pytest.fixture(autouse=True)
def list_stored_objects(settings, tmp_path):
    media_directory = tmp_path / "media"
    settings.MEDIA_ROOT = str(media_directory)
    return lambda: [path for path in media_directory.rglob("*") if path.is_file()]


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def device():
    return Device(EMAIL)


@pytest.fixture
def second_device():
    """Another device of the same account."""
    return Device(EMAIL)


@pytest.fixture
def other_account():
    return Device(OTHER_EMAIL)


@pytest.fixture
def request_code(api_client, mailoutbox):
    def request_and_read_code(email=EMAIL):
        api_client.post("/auth/request-code", {"email": email})
        return extract_code(mailoutbox[-1].body)

    return request_and_read_code


@pytest.fixture(scope="session")
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(scope="module")
def closed_port():
    """A port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(scope="session")
def api(django_db_setup, tmp_path_factory):
    """A real ASGI process on the test database, with no worker."""
    directory = tmp_path_factory.mktemp("api")
    environment = {
        "MEDIA_ROOT": str(directory / "media"),
        "CORS_ORIGIN_REGEX": r"^http://localhost:[0-9]+$",
        "MAX_ACCOUNT_BYTES": str(1024**3),
    }
    with run_api(environment, directory) as service:
        yield service
