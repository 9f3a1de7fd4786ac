from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from tests.support.payloads import generate_id

ID = generate_id()


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/refresh"),
        ("POST", "/auth/sign-out"),
        ("GET", "/backup/changes"),
        ("POST", "/backup/changes"),
        ("PUT", f"/backup/blocks/{ID}"),
        ("PUT", f"/backup/media/{ID}"),
        ("HEAD", f"/backup/media/{ID}"),
        ("GET", f"/backup/media/{ID}"),
        ("GET", f"/backup/media/{ID}/thumbnail"),
        ("GET", "/backup/usage"),
        ("DELETE", "/account"),
    ],
)
def test_route_requires_a_token(api_client, method, path):
    assert api_client.generic(method, path).status_code == 401


def get_error(api_client, token):
    response = api_client.get("/backup/usage", headers={"Authorization": f"Bearer {token}"})
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("token", ["", "a.b.c", "ñ"])
def test_rejects_a_malformed_token(api_client, token):
    assert get_error(api_client, token) == (401, "invalid_token")


def test_rejects_an_expired_token(api_client, device):
    token = AccessToken(device.token)
    token.set_exp(lifetime=timedelta(seconds=-1))

    assert get_error(api_client, token) == (401, "invalid_token")


def test_rejects_a_token_with_the_signature_of_another(api_client, device, other_account):
    header, payload, _ = device.token.split(".")
    _, _, other_signature = other_account.token.split(".")

    assert get_error(api_client, f"{header}.{payload}.{other_signature}") == (401, "invalid_token")
