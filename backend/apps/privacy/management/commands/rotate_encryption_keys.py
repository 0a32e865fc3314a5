from typing import Any

from django.core.management.base import BaseCommand

from apps.privacy.key_rotation import reencrypt_records


class Command(BaseCommand):
    help = (
        "Re-encrypt stored data under the first of ENCRYPTION_KEYS, so the others can be removed."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Re-encrypted {reencrypt_records()} records")
