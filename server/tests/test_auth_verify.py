from datetime import timedelta
from functools import partial

import pytest
from django.db.models import F
from rest_framework.test import APIClient

from accounts.models import SignInCode
from tests.support.devices import EMAIL, OTHER_EMAIL, run_concurrently


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def test_returns_a_working_token(api_client, request_code):
    token = verify_code(request_code()).json()["token"]

    response = api_client.get("/backup/usage", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_matches_the_account_regardless_of_case_and_spaces(device, request_code):
    response = verify_code(request_code("STUDENT@school.example"), " student@School.example ")

    assert response.json()["userId"] == str(device.device_session.user_id)


def test_rejects_a_wrong_code(request_code):
    response = verify_code(get_wrong_code(request_code()))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_rejects_the_code_of_another_address(request_code):
    assert verify_code(request_code(OTHER_EMAIL)).status_code == 401


def test_rejects_a_used_code(request_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).status_code == 401


def test_a_new_request_replaces_the_code(request_code, monkeypatch):
    random_numbers = iter([111111, 222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(random_numbers))
    request_code()
    request_code()

    assert verify_code("111111").status_code == 401
    assert verify_code("000222").status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(8, 200), (10, 401)])
def test_code_expires_after_ten_minutes(request_code, age_minutes, expected_status):
    code = request_code()
    SignInCode.objects.update(expires_at=F("expires_at") - timedelta(minutes=age_minutes))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_allows_five_attempts(request_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_compares_only_five_of_many_concurrent_guesses(request_code, monkeypatch):
    wrong_code = get_wrong_code(request_code())
    comparisons = []
    monkeypatch.setattr(
        "accounts.codes.constant_time_compare", lambda *hashes: comparisons.append(hashes)
    )

    run_concurrently([partial(verify_code, wrong_code)] * 20)

    assert len(comparisons) == 5


def test_only_one_concurrent_use_of_a_code_succeeds(request_code):
    responses = run_concurrently([partial(verify_code, request_code())] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [401] * 7


@pytest.mark.parametrize("code", ["", "12345", "abcdef", "١٢٣٤٥٦", None])
def test_rejects_a_malformed_code(code):
    response = verify_code(code)

    assert (response.status_code, response.json()["field"]) == (400, "code")


def test_limits_attempts_per_ip(settings):
    settings.SIGN_IN_ATTEMPTS_PER_IP = 1
    verify_code("000000", OTHER_EMAIL)

    assert verify_code("000000").status_code == 429


def test_300_students_sign_in_from_one_ip(request_code):
    emails = [f"student-{index}@school.example" for index in range(300)]

    status_codes = {verify_code(request_code(email), email).status_code for email in emails}

    assert status_codes == {200}
