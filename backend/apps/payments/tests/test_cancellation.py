from datetime import timedelta

import pytest

from tests.actions import (
    decide_charge,
    get_payment,
    post_payment,
    record_cash,
    run_job,
    start_payment,
)
from tests.clients import get_error, post_json
from tests.factories import create_test_agreement


def cancel_agreement(agreement):
    path = f"/agreements/{agreement.id}/cancel"
    return post_json(agreement.created_by, path, {"reason": "Wrong rate"})


def test_vehicle_can_be_financed_again(agreement, agent, vehicle):
    cancel_agreement(agreement)

    assert create_test_agreement(agent=agent, vehicle=vehicle).status == "active"


@pytest.mark.parametrize("add_payment", [start_payment, record_cash])
def test_settled_or_pending_payment_prevents_it(agreement, add_payment):
    add_payment(agreement, 1_000_000)

    assert get_error(cancel_agreement(agreement)) == (409, "agreement_has_payments")


def test_open_cash_request_is_cancelled_too(agreement):
    request_id = start_payment(agreement, 1_000_000, method="cash")

    cancel_agreement(agreement)

    assert get_payment(agreement, request_id)["status"] == "cancelled"


def test_cancelled_agreement_takes_no_payment(agreement):
    cancel_agreement(agreement)

    assert get_error(post_payment(agreement, 1_000_000)) == (409, "agreement_cancelled")


def test_late_success_on_a_cancelled_agreement_is_a_refund_due(agreement, clock):
    payment_id = start_payment(agreement, 1_000_000)
    clock.shift(timedelta(hours=25))
    run_job("expire_payments")
    cancel_agreement(agreement)

    decide_charge(payment_id)

    assert get_payment(agreement, payment_id)["refund_due_ugx"] == 1_000_000
