import pytest

from tests.clients import create_client, get_error, get_json, list_values
from tests.clock import START_OF_TESTS
from tests.factories import VehicleFactory

NAMES = [
    ("Toyota", "RAV4"),
    ("Toyota", "Land Cruiser"),
    ("Toyota", "Harrier"),
    ("Toyota", "Hilux"),
    ("Toyota", "Mark X"),
    ("Nissan", "X-Trail"),
    ("Mercedes-Benz", "C200"),
]


def test_type_and_price_filters_combine(buyer):
    for body_type, price_ugx in [("suv", 80_000_000), ("sedan", 40_000_000), ("suv", 120_000_000)]:
        VehicleFactory(type=body_type, price_ugx=price_ugx)

    query = {"type": "suv", "max": "100,000,000", "company": ""}
    assert list_values(buyer, "/vehicles", "price_ugx", query) == [80_000_000]


def test_price_bounds_are_inclusive(buyer, vehicle):
    query = {"min": 15_000_000, "max": 15_000_000}

    assert list_values(buyer, "/vehicles", "id", query) == [str(vehicle.id)]


def test_company_filter(buyer, vehicle):
    VehicleFactory()

    query = {"company": vehicle.company_id}
    assert list_values(buyer, "/vehicles", "id", query) == [str(vehicle.id)]


@pytest.mark.parametrize(
    "overrides",
    [
        {"status": "sold"},
        {"status": "archived"},
        {"dealer__status": "pending"},
        {"company__status": "suspended"},
    ],
)
def test_hidden_vehicle_is_not_listed_or_readable(buyer, overrides):
    vehicle = VehicleFactory(**overrides)

    assert list_values(buyer, "/vehicles", "id") == []
    assert create_client(buyer).get(f"/vehicles/{vehicle.id}").status_code == 404


def test_reserved_vehicle_stays_visible(buyer, agreement):
    assert list_values(buyer, "/vehicles", "status") == ["reserved"]


@pytest.mark.parametrize(
    ("search", "expected_models"),
    [
        ("rav 4", ["RAV4"]),
        ("landcruiser", ["Land Cruiser"]),
        ("landcruser", ["Land Cruiser"]),
        ("harier", ["Harrier"]),
        ("toyota harier", ["Harrier"]),
        ("  HARRIER  toyota", ["Harrier"]),
        ("hilax", ["Hilux"]),
        ("hil", ["Hilux"]),
        ("markx", ["Mark X"]),
        ("xtrail", ["X-Trail"]),
        ("nisan", ["X-Trail"]),
        ("benz", ["C200"]),
        ("bicycle", []),
        ("%_'", []),
    ],
)
def test_search_forgives_case_spacing_and_a_typo(buyer, search, expected_models):
    for make, model in NAMES:
        VehicleFactory(make=make, model=model)

    assert list_values(buyer, "/vehicles", "model", {"search": search}) == expected_models


@pytest.mark.parametrize(
    ("sort", "expected_prices"),
    [("newest", [2, 1, 3]), ("price_asc", [1, 2, 3]), ("price_desc", [3, 2, 1])],
)
def test_sort_order(buyer, sort, expected_prices):
    for price_ugx in (3, 1, 2):
        VehicleFactory(price_ugx=price_ugx)

    assert list_values(buyer, "/vehicles", "price_ugx", {"sort": sort}) == expected_prices


@pytest.mark.parametrize("sort", ["newest", "price_asc", "price_desc"])
def test_paging_over_equal_values_repeats_and_skips_nothing(buyer, company, sort):
    vehicles = [
        VehicleFactory(company=company, price_ugx=1 + index % 2, created_at=START_OF_TESTS)
        for index in range(65)
    ]

    seen_ids = []
    url = f"/vehicles?sort={sort}"
    while url:
        page = get_json(buyer, url)
        seen_ids += [row["id"] for row in page["results"]]
        company.vehicles.filter(id=seen_ids[-1]).update(status="sold")
        url = page["next"]

    assert sorted(seen_ids) == sorted(str(vehicle.id) for vehicle in vehicles)


def test_forged_cursor_is_refused(buyer):
    assert get_error(create_client(buyer).get("/vehicles?cursor=a.b")) == (400, "invalid_cursor")
