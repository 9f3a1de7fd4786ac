import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models


class User(AbstractBaseUser):
    """An account. It has no password: each sign-in uses a code sent to `email`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "email"


class DeviceSession(models.Model):
    """One signed-in device. Deleting the row revokes every token issued for it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInCode(models.Model):
    """The latest code requested for an address. `code_hash` is empty until the code is sent."""

    email = models.EmailField(primary_key=True)
    request_id = models.UUIDField(unique=True)
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.request_id)


class RateLimitCounter(models.Model):
    """The number of requests in a fixed window. `key` is a hash of the scope and the subject."""

    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
