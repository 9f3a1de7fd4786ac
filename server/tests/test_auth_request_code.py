import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import RateLimitCounter, SignInCode
from tests.support.devices import EMAIL, OTHER_EMAIL, run_concurrently


def post_request(email=EMAIL, **options):
    return APIClient().post("/auth/request-code", {"email": email}, **options)


def test_mails_the_normalized_address(mailoutbox):
    response = post_request("  Student@School.EXAMPLE ")

    assert response.status_code == 204
    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_replies_the_same_for_known_and_unknown_addresses(device):
    known, unknown = post_request(EMAIL), post_request(OTHER_EMAIL)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_stores_only_a_hash_of_the_code(request_code):
    code = request_code()

    code_hash = SignInCode.objects.get().code_hash
    assert code_hash != code
    assert len(code_hash) == 64


@pytest.mark.parametrize(
    ("language", "subject"),
    [
        ("es-AR,en;q=0.5", "Tu código para entrar en Pauta"),
        ("en", "Your Pauta sign-in code"),
        ("fr", "Your Pauta sign-in code"),
    ],
)
def test_writes_in_the_language_of_the_request(mailoutbox, language, subject):
    post_request(headers={"Accept-Language": language})

    assert mailoutbox[0].subject == subject


@pytest.mark.parametrize(
    "email",
    ["", "student", None, "a@b.example\nBcc: c@d.example", "a\0@b.example", "a@\ud800.example"],
)
def test_rejects_a_malformed_address(email):
    response = post_request(email)

    assert (response.status_code, response.json()["field"]) == (400, "email")


def test_limits_an_address_to_five_codes_an_hour():
    responses = [post_request(REMOTE_ADDR=f"192.0.2.{index}") for index in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert responses[-1].json()["code"] == "throttled"
    assert 0 < int(responses[-1]["Retry-After"]) <= 3600


def test_counts_concurrent_requests_atomically():
    responses = run_concurrently([post_request] * 8)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


def test_limit_resets_after_its_window(settings):
    settings.SIGN_IN_CODES_PER_EMAIL = 1
    post_request()
    RateLimitCounter.objects.update(expires_at=timezone.now())

    assert post_request().status_code == 204


def test_limits_an_ip_whatever_it_forwards(settings):
    settings.SIGN_IN_CODES_PER_IP = 1
    post_request(EMAIL)

    response = post_request(OTHER_EMAIL, headers={"X-Forwarded-For": "192.0.2.1"})

    assert response.status_code == 429


def test_limits_an_ipv6_network_as_one_client(settings):
    settings.SIGN_IN_CODES_PER_IP = 1
    post_request(REMOTE_ADDR="2001:db8:0:1::1")

    assert post_request(REMOTE_ADDR="2001:db8:0:1::2").status_code == 429
    assert post_request(REMOTE_ADDR="2001:db8:0:2::1").status_code == 204
