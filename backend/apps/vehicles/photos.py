from functools import partial
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _
from PIL.Image import Image

from apps.accounts.models import User
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.core.errors import ConflictError
from apps.core.images import encode_image
from apps.core.media import delete_media, save_media
from apps.vehicles.models import Vehicle, VehiclePhoto
from apps.vehicles.selectors import lock_company_vehicle

MAX_PHOTOS_PER_VEHICLE = 12


def add_photo(*, agent: User, vehicle_id: UUID, image: Image) -> VehiclePhoto:
    full_size = encode_image(image, max_side=1280, quality=72)
    thumbnail = encode_image(image, max_side=560, quality=50, image_format="WEBP")
    photo = VehiclePhoto(vehicle_id=vehicle_id)
    try:
        photo.image_key = save_media(full_size, directory="vehicles", extension="jpg")
        photo.thumbnail_key = save_media(thumbnail, directory="vehicles", extension="webp")
        _append_photo(agent, photo)
    except Exception:
        delete_media([photo.image_key, photo.thumbnail_key])
        raise
    return photo


@transaction.atomic
def remove_photo(*, agent: User, vehicle_id: UUID, photo_id: UUID) -> None:
    vehicle = lock_company_vehicle(agent=agent, vehicle_id=vehicle_id)
    photo = get_object_or_404(vehicle.photos, id=photo_id)
    photo.delete()
    _record_photo_change(agent, vehicle)
    transaction.on_commit(partial(delete_media, [photo.image_key, photo.thumbnail_key]))


@transaction.atomic
def set_cover_photo(*, agent: User, vehicle_id: UUID, photo_id: UUID) -> None:
    vehicle = lock_company_vehicle(agent=agent, vehicle_id=vehicle_id)
    photo = get_object_or_404(vehicle.photos, id=photo_id)
    photo.save_changes(sort_index=vehicle.photos.earliest("sort_index").sort_index - 1)
    _record_photo_change(agent, vehicle)


@transaction.atomic
def _append_photo(agent: User, photo: VehiclePhoto) -> None:
    vehicle = lock_company_vehicle(agent=agent, vehicle_id=photo.vehicle_id)
    sort_indexes = list(vehicle.photos.values_list("sort_index", flat=True))
    if len(sort_indexes) >= MAX_PHOTOS_PER_VEHICLE:
        message = _("A vehicle can have %(count)s photos. Remove one first.")
        raise ConflictError("too_many_photos", message % {"count": MAX_PHOTOS_PER_VEHICLE})
    photo.sort_index = max(sort_indexes, default=0) + 1
    photo.save()
    _record_photo_change(agent, vehicle)


def _record_photo_change(agent: User, vehicle: Vehicle) -> None:
    cover = vehicle.photos.first()
    vehicle.save_changes(thumbnail_key=cover.thumbnail_key if cover else "")
    record_audit_event(agent, AuditAction.PHOTOS_CHANGED, vehicle.id, vehicle.name)
