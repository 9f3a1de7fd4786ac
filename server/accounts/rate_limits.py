"""Rate limits, counted in PostgreSQL so that they are atomic and hold while Redis is down."""

import ipaddress
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request

from accounts.models import RateLimitCounter

WINDOW = timedelta(hours=1)


@transaction.atomic
def enforce_rate_limit(scope: str, subject: str, max_request_count: int) -> None:
    """Count one request by subject, or raise Throttled if its window is full."""
    now = timezone.now()
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key=salted_hmac(scope, subject, algorithm="sha256").hexdigest(),
        defaults={"expires_at": now + WINDOW},
    )
    if counter.expires_at <= now:
        counter.request_count = 0
        counter.expires_at = now + WINDOW
    if counter.request_count >= max_request_count:
        raise Throttled(wait=(counter.expires_at - now).total_seconds())
    counter.request_count += 1
    counter.save()


def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64, since one host can use all of a /64.

    The ASGI server sets REMOTE_ADDR from X-Forwarded-For only for a trusted proxy.
    """
    remote_address: str = request.META.get("REMOTE_ADDR", "")
    try:
        address = ipaddress.IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))
