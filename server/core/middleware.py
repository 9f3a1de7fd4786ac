from collections.abc import Callable

from django.db import close_old_connections
from django.http import HttpRequest, HttpResponseBase

Handler = Callable[[HttpRequest], HttpResponseBase]


def release_database_connection(get_response: Handler) -> Handler:
    """Return the connection to the pool before the response is sent.

    Django releases it after the last byte, so a few slow downloads would exhaust the pool.
    """

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        close_old_connections()
        return response

    return handle_request
