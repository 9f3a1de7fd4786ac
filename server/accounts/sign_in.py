"""The two steps of signing in."""

import logging

from django.conf import settings
from rest_framework import status

from accounts.codes import create_code_request, redeem_code, send_code
from accounts.models import DeviceSession
from accounts.rate_limits import enforce_rate_limit
from accounts.sessions import create_session
from accounts.tasks import send_sign_in_code
from core.errors import ApiError, UnavailableError
from core.queue import enqueue_task

logger = logging.getLogger(__name__)


class InvalidCodeError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    auth_header = "Bearer"


def request_code(email: str, language: str, client_network: str) -> None:
    enforce_rate_limit("codes-per-ip", client_network, settings.SIGN_IN_CODES_PER_IP)
    enforce_rate_limit("codes-per-email", email, settings.SIGN_IN_CODES_PER_EMAIL)
    request_id = create_code_request(email)
    if enqueue_task(send_sign_in_code, request_id, language):
        return
    # A restore starts with a sign-in, so it has to work while Redis is down.
    try:
        send_code(request_id, language)
    except OSError as error:
        logger.error("Could not send the code for request %s: %s", request_id, error)
        raise UnavailableError("mail server") from error


def verify_code(email: str, code: str, client_network: str) -> DeviceSession:
    enforce_rate_limit("attempts-per-ip", client_network, settings.SIGN_IN_ATTEMPTS_PER_IP)
    if not redeem_code(email, code):
        raise InvalidCodeError("invalid_code", "The code is incorrect, expired or already used.")
    return create_session(email)
