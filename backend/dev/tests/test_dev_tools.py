import pytest
from django.core.management import call_command

from apps.payments.ledger import find_ledger_differences
from apps.vehicles.models import Vehicle
from tests.actions import request_code, start_payment
from tests.clients import create_client
from tests.images import encode_test_image


@pytest.mark.django_db
def test_seed_is_repeatable(tmp_path):
    (tmp_path / "suv.jpg").write_bytes(encode_test_image())

    for _ in range(2):
        call_command("seed", photo_directory=tmp_path)

    assert Vehicle.objects.count() == 40
    assert list(find_ledger_differences()) == []


def test_dev_page_shows_codes_and_pending_charges(agreement):
    code = request_code("0700000001")
    payment_id = start_payment(agreement, 1_500_000)

    page = create_client().get("/dev").text

    assert f"{code} is your Yange code" in page
    assert f"decideCharge('{payment_id}', 'success')" in page
