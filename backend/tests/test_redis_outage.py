import socket
from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from tests.actions import (
    decide_charge,
    get_outstanding,
    list_notification_titles,
    record_cash,
    run_job,
    start_payment,
)
from tests.clients import create_client


@pytest.fixture(autouse=True)
def _stop_redis(settings):
    """Point the Redis clients at a port that this test holds and that refuses connections."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{reserved.getsockname()[1]}"
        layer = settings.CHANNEL_LAYERS["default"] | {"CONFIG": {"hosts": [settings.REDIS_URL]}}
        settings.CHANNEL_LAYERS = {"default": layer}
        with patch("celery.app.task.Task.apply_async", side_effect=OperationalError):
            yield


def test_settlement_commits_with_its_inbox_row(agreement, buyer):
    response = record_cash(agreement, 1_000_000)

    assert response.status_code == 201
    assert get_outstanding(agreement) == 11_000_000
    assert "Payment received" in list_notification_titles(buyer)


def test_reconciliation_recovers_a_missed_callback(agreement, clock):
    decide_charge(start_payment(agreement, 1_000_000))
    assert get_outstanding(agreement) == 12_000_000
    clock.shift(timedelta(minutes=6))

    run_job("reconcile_payments")

    assert get_outstanding(agreement) == 11_000_000


def test_health_reports_the_outage(db):
    response = create_client().get("/health")

    assert (response.status_code, response.json()["redis"]) == (503, False)
