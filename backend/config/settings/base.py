from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from config.environment import env, read_fernet_keys, read_required, read_secret

BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY = read_secret("SECRET_KEY")
# The first key encrypts; every key decrypts.
ENCRYPTION_KEYS = read_fernet_keys("ENCRYPTION_KEYS")

PUBLIC_URL = read_required("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "apps.core",
    "apps.companies",
    "apps.gateways",
    "apps.quotes",
    "apps.accounts",
    "apps.realtime",
    "apps.audit",
    "apps.notifications",
    "apps.kyc",
    "apps.vehicles",
    "apps.onboarding",
    "apps.consultations",
    "apps.inspections",
    "apps.agreements",
    "apps.reviews",
    "apps.payments",
    "apps.reminders",
    "apps.dashboard",
    "apps.reports",
    "apps.privacy",
]
AUTH_USER_MODEL = "accounts.User"

MIDDLEWARE = [
    "apps.core.middleware.assign_request_id",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "apps.core.middleware.discard_unread_body",
    "apps.core.middleware.limit_body_size",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024
DATA_UPLOAD_MAX_NUMBER_FIELDS = 50
DATA_UPLOAD_MAX_NUMBER_FILES = 2
# Two 5 MB KYC images and their form fields.
MAX_MULTIPART_BODY_BYTES = 11 * 1024 * 1024

DATABASES = {"default": env.db_url_config(read_required("DATABASE_URL"))}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
    "timeout": 10,
}
# JIT compilation takes longer than any query here; it quadruples the time to reprice vehicles.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c jit=off")
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Holds only provider tokens, which therefore stay in process memory.
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}

REDIS_URL = read_required("REDIS_URL")
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # `socket_timeout` must exceed the layer's 5 s blocking read, or idle sockets crash.
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 15}]
        },
    }
}

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}
}
if env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": read_required("S3_BUCKET"),
            "endpoint_url": read_required("S3_ENDPOINT_URL"),
            "access_key": read_required("S3_ACCESS_KEY"),
            "secret_key": read_required("S3_SECRET_KEY"),
            "region_name": env.str("S3_REGION", default="us-east-1"),
            "signature_version": "s3v4",
            "addressing_style": "path",
        },
    }

USE_TZ = True
TIME_ZONE = "Africa/Kampala"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("lg", "Luganda"), ("sw", "Kiswahili")]
LOCALE_PATHS = [BASE_DIR / "locale"]

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "apps.core.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "httpx": {"level": "WARNING"},
    },
}
