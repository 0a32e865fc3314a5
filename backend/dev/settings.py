"""The production settings, with fake gateways and plain HTTP."""

from pathlib import Path

import environ

DEV_DIRECTORY = Path(__file__).resolve().parent
environ.Env.read_env(DEV_DIRECTORY.parent / ".env")
environ.Env.read_env(DEV_DIRECTORY / "defaults.env")

from config import settings as production  # noqa: E402
from config.environment import env  # noqa: E402
from config.settings import *  # noqa: E402, F403

# A named instance has its own database, Redis keys and files, so it can run beside `npm run dev`.
INSTANCE_NAME = env.str("INSTANCE_NAME", default="")
if INSTANCE_NAME:
    production.DATABASES["default"]["NAME"] += f"_{INSTANCE_NAME}"
    production.CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{INSTANCE_NAME}:"

DATA_DIRECTORY = DEV_DIRECTORY.parent / "var" / INSTANCE_NAME
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(DATA_DIRECTORY / "media"))
OUTBOX_PATH = DATA_DIRECTORY / "outbox.jsonl"

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# A phone on the same Wi-Fi uses this machine's address. Only the browser preview needs CORS.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]

RATE_LIMITS = {scope: (100_000, window) for scope, (_, window) in production.RATE_LIMITS.items()}

# The fake senders print sign-in codes to the terminal.
CELERY_WORKER_REDIRECT_STDOUTS = False

PAYMENT_PROVIDERS = dict.fromkeys(["mtn", "airtel", "finflo"], "dev.fake_provider.FakeProvider")
SMS_SENDER = "dev.fake_senders.FakeSmsSender"
PUSH_SENDER = "dev.fake_senders.FakePushSender"
if env.str("EMAIL_URL") == "dummymail://":
    EMAIL_BACKEND = "dev.fake_senders.FakeEmailBackend"
