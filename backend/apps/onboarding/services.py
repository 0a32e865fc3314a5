from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.accounts.services import assign_staff_role
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.companies.models import Business, Company, Dealer, VerificationStatus
from apps.core.errors import ConflictError
from apps.core.permissions import Role
from apps.notifications.services import notify_agents, notify_reviewers
from apps.onboarding.notices import build_status_notice
from apps.onboarding.selectors import list_companies
from apps.realtime.events import Resource, publish_change

NEXT_STATUSES = {
    VerificationStatus.PENDING: {VerificationStatus.VERIFIED, VerificationStatus.REJECTED},
    VerificationStatus.VERIFIED: {VerificationStatus.SUSPENDED},
    VerificationStatus.REJECTED: {VerificationStatus.VERIFIED},
    VerificationStatus.SUSPENDED: {VerificationStatus.VERIFIED},
}
AUDIT_ACTIONS = {
    VerificationStatus.VERIFIED: AuditAction.BUSINESS_VERIFIED,
    VerificationStatus.REJECTED: AuditAction.BUSINESS_REJECTED,
    VerificationStatus.SUSPENDED: AuditAction.BUSINESS_SUSPENDED,
}


@transaction.atomic
def create_company(*, reviewer: User, **details: str) -> Company:
    company = Company.objects.create(**details)
    record_audit_event(reviewer, AuditAction.COMPANY_CREATED, company.id, company.name)
    return company


@transaction.atomic
def update_company(*, agent: User, company_id: UUID, **changes: str) -> Company:
    company = get_object_or_404(list_companies(user=agent), id=company_id)
    company.save_changes(**changes)
    record_audit_event(agent, AuditAction.COMPANY_UPDATED, company.id, company.name)
    return company


@transaction.atomic
def create_dealer(*, agent: User, name: str) -> Dealer:
    dealer = Dealer.objects.create(company_id=agent.employer_id, name=name)
    record_audit_event(agent, AuditAction.DEALER_CREATED, dealer.id, dealer.name)
    notify_reviewers(build_status_notice(dealer))
    return dealer


@transaction.atomic
def set_verification_status(
    *,
    reviewer: User,
    model: type[Business],
    business_id: UUID,
    status: VerificationStatus,
    reason: str = "",
) -> Business:
    business = get_object_or_404(
        model._default_manager.select_for_update(no_key=True), id=business_id
    )
    if status not in NEXT_STATUSES[VerificationStatus(business.status)]:
        raise ConflictError(
            "invalid_status_change",
            _("The current status of %(name)s does not allow this.") % {"name": business.name},
        )
    business.save_changes(status=status, status_reason=reason)
    record_audit_event(reviewer, AUDIT_ACTIONS[status], business.id, business.name)
    company_id = business.company_id if isinstance(business, Dealer) else business.id
    notify_agents(company_id, build_status_notice(business))
    return business


@transaction.atomic
def add_agent(*, reviewer: User, company_id: UUID, contact: str, full_name: str) -> User:
    company = get_object_or_404(Company, id=company_id)
    agent = assign_staff_role(
        contact=contact, full_name=full_name, role=Role.AGENT, company=company
    )
    record_audit_event(reviewer, AuditAction.AGENT_ADDED, agent.id, company.name)
    publish_change(Resource.ACCOUNT, agent.id, audience_ids=[agent.id])
    return agent


@transaction.atomic
def remove_agent(*, reviewer: User, company_id: UUID, agent_id: UUID) -> None:
    """Turn the agent into a buyer. Their inbox goes too, since it describes company records."""
    company = get_object_or_404(Company, id=company_id)
    agent = get_object_or_404(company.agents, id=agent_id)
    record_audit_event(reviewer, AuditAction.AGENT_REMOVED, agent.id, company.name)
    agent.save_changes(role=Role.BUYER, company=None)
    agent.notifications.all().delete()
    publish_change(Resource.ACCOUNT, agent.id, audience_ids=[agent.id])
