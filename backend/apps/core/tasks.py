from celery import shared_task
from django.utils import timezone

from apps.core.jobs import run_job


@shared_task
def run_scheduled_job(name: str) -> None:
    run_job(name=name, now=timezone.now())
