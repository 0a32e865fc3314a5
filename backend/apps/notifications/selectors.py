from apps.accounts.models import User
from apps.notifications.models import Notification


def count_unread(*, user: User) -> int:
    return Notification.objects.filter(user=user, read_at=None).count()
