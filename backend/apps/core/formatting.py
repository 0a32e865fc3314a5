from datetime import date, datetime

from django.utils import timezone


def format_ugx(amount_ugx: int) -> str:
    return f"UGX {amount_ugx:,}"


def format_date(value: date) -> str:
    """Format as day/month/year, which reads the same in all three languages."""
    return f"{value:%d/%m/%Y}"


def format_datetime(value: datetime) -> str:
    return f"{timezone.localtime(value):%d/%m/%Y %H:%M}"
