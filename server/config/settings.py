"""Settings, read from the environment. docs/server.md describes each variable."""

from datetime import timedelta
from pathlib import Path

import environ
from celery.schedules import crontab
from corsheaders.defaults import default_headers

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent
MIB = 1024**2
GIB = 1024**3

# Django

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español")]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "backup",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "backup.admission.render_refusal",
    "core.middleware.release_database_connection",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # The ASGI server's access log already records each 4xx response.
    "loggers": {"django": {"level": "ERROR"}},
}

# HTTPS and CORS

SECURE_SSL_REDIRECT = env.bool("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

CORS_ORIGIN_REGEX = env.str("CORS_ORIGIN_REGEX", default="")
CORS_ALLOWED_ORIGIN_REGEXES = [CORS_ORIGIN_REGEX] if CORS_ORIGIN_REGEX else []
CORS_ALLOW_METHODS = ["DELETE", "GET", "HEAD", "POST", "PUT"]
CORS_ALLOW_HEADERS = [*default_headers, "content-digest", "content-range", "range"]
CORS_EXPOSE_HEADERS = [
    "Accept-Ranges",
    "Content-Range",
    "Retry-After",
    "Upload-Length",
    "Upload-Offset",
]

# Limits

MAX_FILE_BYTES = env.int("MAX_FILE_BYTES", default=2 * GIB)
MAX_ACCOUNT_BYTES = env.int("MAX_ACCOUNT_BYTES", default=20 * GIB)
MAX_RECORD_BYTES = env.int("MAX_RECORD_BYTES", default=16 * MIB)
MAX_BATCH_BYTES = env.int("MAX_BATCH_BYTES", default=32 * MIB)
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_BATCH_BYTES

# Requests per hour.
SIGN_IN_CODES_PER_EMAIL = env.int("SIGN_IN_CODES_PER_EMAIL", default=5)
SIGN_IN_CODES_PER_IP = env.int("SIGN_IN_CODES_PER_IP", default=1500)
SIGN_IN_ATTEMPTS_PER_IP = env.int("SIGN_IN_ATTEMPTS_PER_IP", default=3000)

FILE_GRACE_PERIOD = timedelta(days=env.int("FILE_GRACE_DAYS", default=7))

# PostgreSQL

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
# Under ASGI each request has its own thread, so only a pool bounds the connection count.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 20,
}

# File storage

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
FILE_UPLOAD_PERMISSIONS = 0o600
FILE_UPLOAD_DIRECTORY_PERMISSIONS = 0o700

# boto3 reads the credentials, region and endpoint from its own AWS_* variables.
AWS_STORAGE_BUCKET_NAME = env.str("S3_BUCKET", default="")
# django-storages reads an object whole, into a temporary file past this size.
AWS_S3_MAX_MEMORY_SIZE = MIB
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage"
        if AWS_STORAGE_BUCKET_NAME
        else "django.core.files.storage.FileSystemStorage"
    }
}

# Mail

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")
EMAIL_TIMEOUT = 10

# Redis: Celery and Channels

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="pauta")

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    # A request that enqueues a task must not wait for an unreachable Redis.
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_REDIRECT_STDOUTS = False
CELERY_BEAT_SCHEDULE = {
    "delete-expired-credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": crontab(minute="10"),
    },
    "delete-unused-files": {
        "task": "backup.tasks.delete_unused_files",
        "schedule": crontab(minute="20", hour="3"),
    },
    "erase-pending-directories": {
        "task": "backup.tasks.erase_pending_directories",
        "schedule": crontab(minute="30"),
    },
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # With a socket_timeout, redis-py sends through asyncio.wait_for, which loses
            # cancellations on Python 3.11: a closed WebSocket's task then never ends. TCP
            # keepalive, on by default, detects a lost connection instead.
            "hosts": [{"address": REDIS_URL, "socket_timeout": None, "socket_connect_timeout": 1}],
            "prefix": f"{REDIS_KEY_PREFIX}:live",
        },
    }
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.Utf8JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    # A lone surrogate in a note can be encoded only as a \u escape.
    "UNICODE_JSON": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=180)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pauta backup API",
    "DESCRIPTION": "docs/backup-protocol.md explains the protocol and the /backup/live WebSocket.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "PREPROCESSING_HOOKS": ["core.openapi.add_head_endpoints"],
    # Enums stay inline, so that generated clients get literal unions.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}
