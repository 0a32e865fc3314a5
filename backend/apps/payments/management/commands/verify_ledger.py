from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.payments.ledger import find_ledger_differences


class Command(BaseCommand):
    help = "Recompute every balance from payments. Exits with status 1 on any difference."

    def handle(self, *args: Any, **options: Any) -> None:
        difference_count = 0
        for difference in find_ledger_differences():
            self.stderr.write(difference)
            difference_count += 1
        if difference_count:
            raise CommandError(f"The ledger has {difference_count} differences")
        self.stdout.write("The ledger has no differences")
