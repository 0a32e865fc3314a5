"""Runs `manage.py` in a new process, since this one has the development settings loaded."""

import os
import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.conf import settings

DEV_ROUTE_SCRIPT = """
import sys
from django.test import Client
response = Client(headers={"host": "api.example.com"}).get("/dev", secure=True)
print(response.status_code, "dev" in sys.modules)
"""
PLAIN_HTTP_SCRIPT = """
from django.test import Client
print(Client(headers={"host": "api.example.com"}).get("/ping").url)
"""


def run_manage(*arguments, **overrides):
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "PUBLIC_URL": "https://api.example.com",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "JWT_SIGNING_KEY": secrets.token_urlsafe(50),
        "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    }
    return subprocess.run(
        [sys.executable, settings.BASE_DIR / "manage.py", *arguments],
        env=environment | overrides,
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_manage("check", "--deploy", "--fail-level", "WARNING")

    assert result.stdout.strip() == "System check identified no issues (0 silenced)."


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("JWT_SIGNING_KEY", "short"),
        ("ENCRYPTION_KEYS", ""),
        ("ENCRYPTION_KEYS", "x"),
    ],
)
def test_start_up_stops_and_names_a_bad_secret(name, value):
    result = run_manage("check", **{name: value})

    assert result.returncode == 1
    assert name in result.stderr.splitlines()[-1]


def test_dev_route_is_absent_and_no_fake_is_loaded():
    assert run_manage("shell", "--no-imports", "-c", DEV_ROUTE_SCRIPT).stdout == "404 False\n"


def test_plain_http_is_redirected():
    result = run_manage("shell", "--no-imports", "-c", PLAIN_HTTP_SCRIPT)

    assert result.stdout == "https://api.example.com/ping\n"
