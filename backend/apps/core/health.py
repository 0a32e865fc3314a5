from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db import DatabaseError, models
from redis import RedisError

from apps.core.models import JobRun
from apps.core.redis_client import get_redis_client


class HealthStatus(models.TextChoices):
    OK = "ok"
    JOBS_STALLED = "jobs_stalled"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class JobHealth:
    name: str
    finished_at: datetime | None
    is_stalled: bool


@dataclass(frozen=True)
class Health:
    database: bool
    redis: bool
    jobs: list[JobHealth]

    @property
    def status(self) -> HealthStatus:
        if not (self.database and self.redis):
            return HealthStatus.UNAVAILABLE
        if any(job.is_stalled for job in self.jobs):
            return HealthStatus.JOBS_STALLED
        return HealthStatus.OK


def check_health(*, now: datetime) -> Health:
    try:
        jobs = _check_jobs(now)
    except DatabaseError:
        return Health(database=False, redis=_ping_redis(), jobs=[])
    return Health(database=True, redis=_ping_redis(), jobs=jobs)


def _check_jobs(now: datetime) -> list[JobHealth]:
    runs = JobRun.objects.in_bulk(field_name="name")
    jobs = []
    for name, job in settings.SCHEDULED_JOBS.items():
        # A job that has never run is timed from the first health check.
        run = runs.get(name) or JobRun.objects.get_or_create(name=name)[0]
        idle_time = now - (run.finished_at or run.created_at)
        jobs.append(JobHealth(name, run.finished_at, is_stalled=idle_time > job.stalled_after))
    return jobs


def _ping_redis() -> bool:
    try:
        return bool(get_redis_client(settings.REDIS_URL).ping())
    except RedisError:
        return False
