import os
import secrets
from urllib.parse import urlsplit

DEFAULT_DATABASE_URL = "postgres://127.0.0.1:5432/postgres"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


def build_isolated_environment():
    """Return server variables that share only the PostgreSQL and Redis servers with other runs."""
    name = f"pauta_test_{secrets.token_hex(4)}"
    database_url = urlsplit(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return {
        "DATABASE_URL": f"postgres://{database_url.netloc}/{name}?{database_url.query}",
        "REDIS_URL": os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        "REDIS_KEY_PREFIX": name,
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "127.0.0.1,testserver",
        "EMAIL_URL": "dummymail://",
        "EMAIL_FROM": "pauta@school.example",
        "REQUIRE_HTTPS": "false",
        "CORS_ORIGIN_REGEX": "",
        "S3_BUCKET": "",
        "SIGN_IN_CODES_PER_EMAIL": "5",
    }
