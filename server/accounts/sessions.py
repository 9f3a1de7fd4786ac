"""Device sessions and their tokens."""

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession, User

SESSION_ID_CLAIM = "sid"


class InvalidTokenError(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "The token is invalid, expired or revoked."


@transaction.atomic
def create_session(email: str) -> DeviceSession:
    """Create a session for email, and its account on the first sign-in."""
    user, _ = User.objects.get_or_create(email=email)
    return user.sessions.create(expires_at=timezone.now() + AccessToken.lifetime)


def issue_token(session: DeviceSession) -> str:
    """Return a new token and extend the session to match. Earlier tokens stay valid."""
    DeviceSession.objects.filter(id=session.id).update(
        expires_at=timezone.now() + AccessToken.lifetime
    )
    token = AccessToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def get_session(encoded_token: str) -> DeviceSession:
    """Return the session of encoded_token, or raise InvalidTokenError."""
    try:
        # simplejwt annotates its encoded token parameter as Token.
        session_id = AccessToken(encoded_token)[SESSION_ID_CLAIM]  # type: ignore[arg-type]
        return DeviceSession.objects.select_related("user").get(id=session_id)
    except (TokenError, KeyError, DeviceSession.DoesNotExist) as error:
        raise InvalidTokenError from error
