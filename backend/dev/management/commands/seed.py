from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from apps.accounts.models import User
from apps.accounts.services import assign_staff_role
from apps.core.permissions import Role
from dev.sample_data import buyers, marketplace

REVIEWER_EMAIL = "reviewer@example.com"


class Command(BaseCommand):
    help = "Create the sample data, unless it is already there."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--photo-directory",
            type=Path,
            help="use its *.jpg files in place of drawings, matching names such as suv_*.jpg",
        )

    @transaction.atomic
    def handle(self, *args: Any, photo_directory: Path | None, **options: Any) -> None:
        if User.objects.filter(email=REVIEWER_EMAIL).exists():
            self.stdout.write("The sample data already exists")
            return
        if photo_directory and not any(photo_directory.glob("*.jpg")):
            raise CommandError(f"--photo-directory={photo_directory} has no *.jpg file")

        reviewer = assign_staff_role(
            contact=REVIEWER_EMAIL, full_name="Daniel Ochieng", role=Role.REVIEWER
        )
        agents = marketplace.create_companies(reviewer)
        vehicles = marketplace.create_vehicles(agents, photo_directory)
        marketplace.create_unverified_businesses(reviewer, agents[0])
        buyers.create_buyers(reviewer, agents[0], vehicles[:: len(agents)])
        self.stdout.write("Created the sample data. backend/dev/README.md lists the test logins")
