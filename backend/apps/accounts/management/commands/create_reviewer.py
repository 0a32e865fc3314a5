from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import ValidationError

from apps.accounts.services import assign_staff_role
from apps.core.errors import DomainError
from apps.core.fields import ContactField
from apps.core.permissions import Role


class Command(BaseCommand):
    help = "Create a platform reviewer, who then signs in to the app with a one-time code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("contact", help="a +256 phone number or an e-mail address")
        parser.add_argument("--full-name", default="", help="the name shown in the audit log")

    def handle(self, *args: Any, contact: str, full_name: str, **options: Any) -> None:
        try:
            reviewer = assign_staff_role(
                contact=ContactField().run_validation(contact),
                full_name=full_name,
                role=Role.REVIEWER,
            )
        except ValidationError:
            raise CommandError(
                f"contact={contact!r} is not a +256 phone number or an e-mail address"
            ) from None
        except DomainError:
            raise CommandError(f"contact={contact!r} belongs to a buyer or an agent") from None
        self.stdout.write(f"Reviewer id={reviewer.id} can now sign in")
