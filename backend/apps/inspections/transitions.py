from apps.core.permissions import Role
from apps.inspections.models import InspectionStatus as Status

NEXT_STATUSES: dict[tuple[str, str], list[Status]] = {
    (Role.AGENT, Status.REQUESTED): [Status.CONFIRMED, Status.RESCHEDULED, Status.CANCELLED],
    (Role.AGENT, Status.CONFIRMED): [Status.DONE, Status.RESCHEDULED, Status.CANCELLED],
    (Role.AGENT, Status.RESCHEDULED): [Status.RESCHEDULED, Status.CANCELLED],
    (Role.BUYER, Status.REQUESTED): [Status.CANCELLED],
    (Role.BUYER, Status.CONFIRMED): [Status.CANCELLED],
    (Role.BUYER, Status.RESCHEDULED): [Status.CONFIRMED, Status.CANCELLED],
}


def list_next_statuses(*, role: str, status: str) -> list[Status]:
    """Return the statuses to which a user with `role` may move an inspection in `status`."""
    return NEXT_STATUSES.get((role, status), [])
