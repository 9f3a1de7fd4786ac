import uuid

from celery import shared_task
from django.utils import timezone

from accounts.codes import send_code
from accounts.models import DeviceSession, RateLimitCounter, SignInCode


# smtplib's exceptions derive from OSError. The delays add up to about the code's lifetime.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=8)
def send_sign_in_code(request_id: uuid.UUID, language: str) -> None:
    send_code(request_id, language)


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    DeviceSession.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()
