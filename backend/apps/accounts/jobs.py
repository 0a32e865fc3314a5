from datetime import datetime

from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.models import OneTimeCode, Session


def delete_expired_credentials(*, now: datetime) -> int:
    codes = OneTimeCode.objects.filter(expires_at__lt=now, send_window_ends_at__lt=now)
    sessions = Session.objects.filter(created_at__lt=now - RefreshToken.lifetime)
    return codes.delete()[0] + sessions.delete()[0]
