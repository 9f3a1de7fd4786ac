from django.db import OperationalError, connection


def test_health_reports_ok(api_client):
    response = api_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_reports_a_database_failure(api_client):
    def fail_query(*arguments):
        raise OperationalError("connection lost")

    with connection.execute_wrapper(fail_query):
        response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
