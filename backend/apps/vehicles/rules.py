from django.utils.translation import gettext as _

from apps.companies.rules import require_verified
from apps.core.errors import ConflictError
from apps.vehicles.models import Vehicle, VehicleStatus


def require_available(vehicle: Vehicle) -> None:
    """Refuse a new request, offer or agreement unless `vehicle` is listed by verified sellers."""
    require_verified(vehicle.company)
    require_verified(vehicle.dealer)
    if vehicle.status != VehicleStatus.LISTED:
        raise ConflictError("vehicle_unavailable", _("This vehicle is no longer available."))
