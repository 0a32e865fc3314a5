import pytest

from apps.vehicles.models import Vehicle
from tests.actions import upload_photo
from tests.clients import create_client, get_error, list_values, post_json
from tests.factories import VehicleFactory
from tests.images import list_media_files


def get_path(url):
    return url.partition("?")[0]


def get_cover_path(agent):
    return get_path(list_values(agent, "/vehicles", "thumbnail_url")[0])


def test_agent_sees_why_a_listing_is_hidden(agent):
    VehicleFactory(company=agent.company, dealer__status="pending")

    assert list_values(agent, "/listings", "hidden_reason") == ["dealer_not_verified"]


def test_renamed_vehicle_is_found_by_its_new_name(agent, vehicle):
    create_client(agent).patch(f"/vehicles/{vehicle.id}", {"model": "Allion"})

    assert list_values(agent, "/vehicles", "model", {"search": "allion"}) == ["Allion"]


def test_chosen_cover_becomes_the_thumbnail(agent, vehicle):
    _, second = (upload_photo(agent, vehicle).json() for _ in range(2))

    post_json(agent, f"/vehicles/{vehicle.id}/photos/{second['id']}/cover")

    assert get_cover_path(agent) == get_path(second["thumbnail_url"])


def test_removing_the_cover_promotes_the_next_photo(agent, vehicle):
    first, second = (upload_photo(agent, vehicle).json() for _ in range(2))

    create_client(agent).delete(f"/vehicles/{vehicle.id}/photos/{first['id']}")

    assert get_cover_path(agent) == get_path(second["thumbnail_url"])


def test_thirteenth_photo_is_refused(agent, vehicle):
    for _ in range(12):
        upload_photo(agent, vehicle)

    assert get_error(upload_photo(agent, vehicle)) == (409, "too_many_photos")


def test_deleting_a_vehicle_deletes_its_files(agent, vehicle):
    upload_photo(agent, vehicle)

    create_client(agent).delete(f"/vehicles/{vehicle.id}")

    assert (Vehicle.objects.count(), list_media_files()) == (0, [])


def test_vehicle_with_history_is_archived(agent, vehicle, consultation):
    create_client(agent).delete(f"/vehicles/{vehicle.id}")

    assert Vehicle.objects.get().status == "archived"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_financed_vehicle_cannot_be_changed(agent, vehicle, agreement, method):
    response = create_client(agent).generic(method, f"/vehicles/{vehicle.id}")

    assert get_error(response) == (409, "vehicle_financed")
