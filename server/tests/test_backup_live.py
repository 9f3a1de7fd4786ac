import pytest

from tests.support.devices import open_live_socket, receive_message, wait_for_close_code
from tests.support.payloads import build_folder


def test_sends_the_latest_cursor_on_connection(device, api):
    device.push(build_folder())

    with device.connect_live(api) as live_socket:
        assert live_socket.subprotocol == "pauta.v1"
        assert receive_message(live_socket) == {
            "type": "revision",
            "cursor": device.pull()["cursor"],
        }


@pytest.fixture
def live_socket(device, api):
    """The socket of `device`, after its first message."""
    with device.connect_live(api) as live_socket:
        receive_message(live_socket)
        yield live_socket


def test_announces_a_write_made_through_another_process(live_socket, second_device):
    second_device.push(build_folder())

    assert receive_message(live_socket)["cursor"] == second_device.pull()["cursor"]


def test_does_not_announce_the_writes_of_this_device(live_socket, device, second_device):
    device.push(build_folder())
    second_device.push(build_folder())

    assert receive_message(live_socket)["cursor"] == second_device.pull()["cursor"]


def test_does_not_announce_the_writes_of_another_account(live_socket, other_account, second_device):
    other_account.push(build_folder())
    second_device.push(build_folder())

    assert receive_message(live_socket)["cursor"] == second_device.pull()["cursor"]


def test_ignores_messages_from_the_client(live_socket, second_device):
    live_socket.send("not JSON")
    live_socket.send(b"\xff")
    second_device.push(build_folder())

    assert receive_message(live_socket)["type"] == "revision"


def test_closes_for_an_invalid_token(api):
    with open_live_socket(api, "a.b.c") as live_socket:
        assert wait_for_close_code(live_socket) == 4401


def test_closes_instead_of_announcing_after_sign_out(live_socket, device, second_device):
    device.post("/auth/sign-out")
    second_device.push(build_folder())

    assert wait_for_close_code(live_socket) == 4401


def test_closes_when_the_account_is_deleted(live_socket, second_device):
    second_device.delete("/account")

    assert wait_for_close_code(live_socket) == 4401
