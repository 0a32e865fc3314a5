from datetime import timedelta

import pytest

from tests.actions import run_job
from tests.clients import get_json

pytestmark = pytest.mark.django_db


def test_new_installation_is_healthy():
    assert get_json(None, "/health")["status"] == "ok"


def test_job_that_stopped_running_is_reported(clock):
    get_json(None, "/health")
    clock.shift(timedelta(minutes=20))
    run_job("send_due_reminders")

    health = get_json(None, "/health")

    assert health["status"] == "jobs_stalled"
    assert [job["name"] for job in health["jobs"] if job["is_stalled"]] == ["reconcile_payments"]
