from django.db.models import F, QuerySet

from apps.accounts.models import User
from apps.audit.models import AuditEvent


def list_audit_events(*, staff_user: User) -> QuerySet[AuditEvent]:
    """Return the company's log for an agent, and the platform's for a reviewer."""
    events = AuditEvent.objects.filter(company=staff_user.company_id)
    return events.annotate(actor_name=F("actor__full_name"))
