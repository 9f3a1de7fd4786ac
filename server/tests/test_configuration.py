from tests.support.devices import open_http_client
from tests.support.processes import run_management_command


def test_deployment_check_is_clean_with_production_settings():
    arguments = ["check", "--deploy", "--fail-level", "WARNING"]

    result = run_management_command(arguments, {"REQUIRE_HTTPS": "true"})

    assert result.returncode == 0, result.stderr


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    result = run_management_command(["check"], {})

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


def test_https_is_required_except_for_health(api_client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert api_client.get("/backup/usage").status_code == 301
    assert api_client.get("/health").status_code == 200


def test_an_unknown_host_gets_a_json_error(api_client):
    response = api_client.get("/health", headers={"Host": "unknown.example"})

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")


def test_an_unknown_path_gets_a_json_error(api_client):
    response = api_client.get("/backup/changes/")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_cors_is_off_by_default(api_client):
    response = api_client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response


def test_a_configured_origin_can_use_the_transfer_headers(api):
    headers = {"Origin": "http://localhost:8082", "Access-Control-Request-Method": "PUT"}

    with open_http_client(api) as client:
        response = client.options("/backup/media/any", headers=headers)

    assert (
        "content-digest, content-range, range" in response.headers["Access-Control-Allow-Headers"]
    )
    assert "Upload-Offset" in response.headers["Access-Control-Expose-Headers"]
