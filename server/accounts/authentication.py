from typing import cast

from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from accounts.models import DeviceSession, User
from accounts.sessions import get_session


def authenticate_header_value(authorization: str) -> DeviceSession:
    """Return the session named by the value of an Authorization header."""
    scheme, _, token = authorization.partition(" ")
    if scheme.lower() != "bearer":
        raise NotAuthenticated
    return get_session(token.strip())


def get_request_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession]:
        session = authenticate_header_value(request.headers.get("Authorization", ""))
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"
