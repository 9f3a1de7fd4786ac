"""One-time sign-in codes."""

import secrets
import uuid
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import SignInCode

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def hash_code(request_id: uuid.UUID, code: str) -> str:
    # A million codes can be enumerated, so the hash is keyed with SECRET_KEY.
    return salted_hmac("sign-in-code", f"{request_id}:{code}", algorithm="sha256").hexdigest()


def create_code_request(email: str) -> uuid.UUID:
    """Invalidate the previous code for email and return the id of a new request."""
    request_id = uuid.uuid4()
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "request_id": request_id,
            "code_hash": "",
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    return request_id


def send_code(request_id: uuid.UUID, language: str) -> None:
    """Generate and mail the code, unless the request has expired or was replaced.

    The code is generated here, in the worker, so that it never passes through the broker.
    """
    open_request = SignInCode.objects.filter(request_id=request_id, expires_at__gt=timezone.now())
    email = open_request.values_list("email", flat=True).first()
    if email is None:
        return
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    open_request.update(code_hash=hash_code(request_id, code))
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    send_mail(
        subject=render_to_string(f"accounts/code_subject.{language}.txt", context).strip(),
        message=render_to_string(f"accounts/code_body.{language}.txt", context),
        from_email=None,
        recipient_list=[email],
    )


@transaction.atomic
def redeem_code(email: str, code: str) -> bool:
    """Consume the code if it is correct. Otherwise count the attempt and return False."""
    stored_code = (
        SignInCode.objects.select_for_update()
        .filter(email=email, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT)
        .first()
    )
    if stored_code is None:
        return False
    if constant_time_compare(stored_code.code_hash, hash_code(stored_code.request_id, code)):
        stored_code.delete()
        return True
    stored_code.attempt_count += 1
    stored_code.save(update_fields=["attempt_count"])
    return False
