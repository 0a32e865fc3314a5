from datetime import timedelta
from typing import NamedTuple

from celery.schedules import crontab

from config.environment import read_required


class ScheduledJob(NamedTuple):
    function_path: str
    schedule: crontab
    stalled_after: timedelta


SCHEDULED_JOBS = {
    "send_due_reminders": ScheduledJob(
        "apps.reminders.jobs.send_due_reminders", crontab(), timedelta(minutes=10)
    ),
    "reconcile_payments": ScheduledJob(
        "apps.payments.jobs.reconcile_payments", crontab(), timedelta(minutes=15)
    ),
    "expire_payments": ScheduledJob(
        "apps.payments.jobs.expire_payments", crontab(minute="*/5"), timedelta(minutes=30)
    ),
    # The 00:05 run does the day's work. The other hourly runs catch up if that one was lost.
    "update_instalment_statuses": ScheduledJob(
        "apps.agreements.jobs.update_instalment_statuses", crontab(minute="5"), timedelta(hours=3)
    ),
    "erase_due_accounts": ScheduledJob(
        "apps.privacy.jobs.erase_due_accounts", crontab(minute="35"), timedelta(hours=3)
    ),
    "delete_expired_credentials": ScheduledJob(
        "apps.accounts.jobs.delete_expired_credentials", crontab(minute="50"), timedelta(hours=3)
    ),
}

CELERY_BEAT_SCHEDULE = {
    name: {"task": "apps.core.tasks.run_scheduled_job", "schedule": job.schedule, "args": [name]}
    for name, job in SCHEDULED_JOBS.items()
}
CELERY_BROKER_URL = read_required("REDIS_URL")
CELERY_TIMEZONE = "Africa/Kampala"
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A request never waits for Redis to return: the scheduled jobs recover lost payment tasks.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, object] = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
}
