"""Builds a valid request for any operation in `openapi.yaml`."""

import re
from datetime import timedelta

import yaml
from django.conf import settings
from django.utils import timezone

from tests.images import build_upload

SCHEMA = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
OPERATIONS = [
    f"{method.upper()} {path}" for path, methods in SCHEMA["paths"].items() for method in methods
]
# The scenario record that `{id}` names, by the first segment of the path.
PATH_RECORDS = {
    "agreements": "agreement",
    "companies": "company",
    "consultations": "consultation",
    "dealers": "dealer",
    "inspections": "inspection",
    "kyc": "document",
    "notifications": "notification",
    "payment-exceptions": "exception",
    "payments": "payment",
    "reminders": "reminder",
    "vehicles": "vehicle",
}
BODY_RECORDS = {
    "agreement_id": "agreement",
    "buyer_id": "buyer",
    "company_id": "company",
    "dealer_id": "dealer",
    "instalment_id": "instalment",
    "payment_id": "cash_request",
    "vehicle_id": "vehicle",
}
FIELD_VALUES = {
    "amount_ugx": 5_000,
    "annual_rate_pct": "24",
    "channel": "in_app",
    "contact": "0772999999",
    "days_before": 1,
    "deposit_ugx": 0,
    "doc_type": "passport",
    "doc_number": "A1234567",
    "end_date": "2027-01-31",
    "expires": 9_999_999_999,
    "fuel": "petrol",
    "max_term_months": 12,
    "method": "mobile_money",
    "mileage_km": 1,
    "min_deposit_pct": 20,
    "payer_phone": "0772123456",
    "platform": "android",
    "price_ugx": 15_000_000,
    "principal_ugx": 12_000_000,
    "stars": 5,
    "start_date": "2027-01-01",
    "support_phone": "0772123456",
    "term_months": 12,
    "time_of_day": "08:00",
    "transmission": "manual",
    "type": "suv",
    "year": 2020,
}


def get_path_parameters(path, ids):
    values = {
        "id": ids.get(PATH_RECORDS.get(path.split("/")[1])),
        "agent_id": ids["agent"],
        "offer_id": ids["offer"],
        "photo_id": ids["photo"],
        "name": "mtn",
        "key": "vehicles/unsigned.jpg",
    }
    return {name: values[name] for name in re.findall(r"\{(\w+)\}", path)}


def get_definition(operation):
    method, path = operation.split()
    return SCHEMA["paths"][path][method.lower()]


def get_body_schema(operation):
    """Return the media type and the schema of the request body."""
    for media_type, content in (
        get_definition(operation).get("requestBody", {}).get("content", {}).items()
    ):
        name = content["schema"].get("$ref", "").rpartition("/")[2]
        return media_type, SCHEMA["components"]["schemas"].get(name, {})
    return None, {}


def send_operation(client, operation, ids, overrides=None):
    """`overrides` replaces or adds query parameters of a GET, and body fields otherwise."""
    method, path = operation.split()
    url = path.format(**get_path_parameters(path, ids))
    if method == "GET":
        parameters = get_definition(operation).get("parameters", [])
        names = [row["name"] for row in parameters if row["in"] == "query" and row.get("required")]
        return client.get(url, _build_values(names, ids) | (overrides or {}))

    media_type, schema = get_body_schema(operation)
    known_names = {*schema.get("required", []), *BODY_RECORDS, *FIELD_VALUES}
    names = [name for name in schema.get("properties", []) if name in known_names]
    return getattr(client, method.lower())(
        url,
        _build_values(names, ids) | (overrides or {}),
        format="multipart" if media_type == "multipart/form-data" else "json",
        headers={"Idempotency-Key": "operation"},
    )


def _build_values(names, ids):
    values = {
        **FIELD_VALUES,
        **{field: ids[record] for field, record in BODY_RECORDS.items()},
        "scheduled_at": timezone.now() + timedelta(days=2),
        "front_image": build_upload(),
        "photo": build_upload(),
    }
    return {name: values.get(name, "Some valid text") for name in names}
