from datetime import datetime

from celery import Task
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from apps.core.models import JobRun


def run_job(*, name: str, now: datetime) -> int:
    """Run `SCHEDULED_JOBS[name]`, record the run, and return the number of records handled."""
    job_function = import_string(settings.SCHEDULED_JOBS[name].function_path)
    record_count: int = job_function(now=now)
    JobRun.objects.update_or_create(name=name, defaults={"finished_at": timezone.now()})
    return record_count


def enqueue_on_commit(task: Task, *args: object) -> None:
    """Like `delay_on_commit`, but a broker outage is logged and does not fail the request."""

    def enqueue_task() -> None:
        task.delay(*args)

    transaction.on_commit(enqueue_task, robust=True)
