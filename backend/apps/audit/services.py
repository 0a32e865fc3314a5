from uuid import UUID

from apps.accounts.models import User
from apps.audit.models import AuditAction, AuditEvent
from apps.core.permissions import Role


def record_audit_event(
    actor: User, action: AuditAction, target_id: UUID, target_label: str = ""
) -> None:
    """Log a staff action; a buyer's is ignored. `target_label` must not identify a person."""
    if actor.role != Role.BUYER:
        AuditEvent.objects.create(
            actor=actor,
            company_id=actor.company_id,
            action=action,
            target_id=target_id,
            target_label=target_label,
        )
