from datetime import timedelta

from django.utils import timezone

from accounts.models import DeviceSession


def test_returns_a_new_token_for_the_same_account(api_client, device, other_account):
    credentials = device.post("/auth/refresh").json()

    headers = {"Authorization": f"Bearer {credentials['token']}"}
    assert credentials["token"] != device.token
    assert credentials["userId"] == str(device.device_session.user_id)
    assert api_client.get("/backup/usage", headers=headers).status_code == 200


def test_previous_token_survives_a_lost_response(device):
    device.post("/auth/refresh")

    assert device.get("/backup/usage").status_code == 200


def test_extends_the_session(device):
    DeviceSession.objects.update(expires_at=timezone.now() + timedelta(days=1))

    device.post("/auth/refresh")

    assert DeviceSession.objects.get().expires_at > timezone.now() + timedelta(days=179)
