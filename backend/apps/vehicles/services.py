from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import BigIntegerField, Case, ProtectedError, When
from django.db.models.functions import Cast
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.companies.models import Company, Dealer
from apps.core.errors import ConflictError
from apps.core.media import delete_media
from apps.vehicles.estimates import estimate_instalment
from apps.vehicles.models import FinancingTerms, Vehicle, VehicleStatus
from apps.vehicles.search import get_search_name
from apps.vehicles.selectors import lock_company_vehicle


@transaction.atomic
def publish_financing_terms(*, agent: User, company_id: UUID, **values: Any) -> FinancingTerms:
    if company_id != agent.company_id:
        raise Http404
    company = _lock_company(agent)
    terms, _created = FinancingTerms.objects.update_or_create(company=company, defaults=values)
    estimates = [
        When(price_ugx=price_ugx, then=estimate_instalment(price_ugx, terms))
        for price_ugx in company.vehicles.values_list("price_ugx", flat=True).distinct()
    ]
    company.vehicles.update(
        estimated_instalment_ugx=Cast(Case(*estimates), output_field=BigIntegerField())
    )
    record_audit_event(agent, AuditAction.TERMS_PUBLISHED, company.id, company.name)
    return terms


@transaction.atomic
def create_vehicle(*, agent: User, **details: Any) -> Vehicle:
    vehicle = Vehicle(company=_lock_company(agent), **details)
    _save_with_derived_columns(vehicle)
    record_audit_event(agent, AuditAction.VEHICLE_CREATED, vehicle.id, vehicle.name)
    return vehicle


@transaction.atomic
def update_vehicle(*, agent: User, vehicle_id: UUID, **changes: Any) -> Vehicle:
    _lock_company(agent)
    vehicle = _lock_listed_vehicle(agent, vehicle_id)
    for name, value in changes.items():
        setattr(vehicle, name, value)
    _save_with_derived_columns(vehicle)
    record_audit_event(agent, AuditAction.VEHICLE_UPDATED, vehicle.id, vehicle.name)
    return vehicle


@transaction.atomic
def delete_vehicle(*, agent: User, vehicle_id: UUID) -> None:
    """Delete the vehicle, or archive it when a request or an agreement refers to it."""
    vehicle = _lock_listed_vehicle(agent, vehicle_id)
    record_audit_event(agent, AuditAction.VEHICLE_DELETED, vehicle.id, vehicle.name)
    keys = [key for photo in vehicle.photos.all() for key in (photo.image_key, photo.thumbnail_key)]
    try:
        vehicle.delete()
    except ProtectedError:
        vehicle.save_changes(status=VehicleStatus.ARCHIVED)
    else:
        transaction.on_commit(partial(delete_media, keys))


def set_vehicle_status(vehicle_id: UUID, status: VehicleStatus) -> None:
    Vehicle.objects.filter(id=vehicle_id).update(status=status)


def _lock_company(agent: User) -> Company:
    """Serialise changes of prices and terms, so that no stored estimate uses stale inputs."""
    return Company.objects.select_for_update(no_key=True, of=["self"]).get(agents=agent)


def _lock_listed_vehicle(agent: User, vehicle_id: UUID) -> Vehicle:
    vehicle = lock_company_vehicle(agent=agent, vehicle_id=vehicle_id)
    if vehicle.status != VehicleStatus.LISTED:
        message = _("This vehicle has an agreement, so it cannot be changed or deleted.")
        raise ConflictError("vehicle_financed", message)
    return vehicle


def _save_with_derived_columns(vehicle: Vehicle) -> None:
    vehicle.dealer = get_object_or_404(Dealer, id=vehicle.dealer_id, company=vehicle.company_id)
    terms = getattr(vehicle.company, "financing_terms", None)
    vehicle.estimated_instalment_ugx = estimate_instalment(vehicle.price_ugx, terms)
    vehicle.search_name = get_search_name(make=vehicle.make, model=vehicle.model)
    vehicle.save()
