import pytest
from django.core.management import CommandError, call_command
from django.db import IntegrityError

from apps.agreements.models import Agreement, Instalment
from apps.payments.models import Payment, PaymentAllocation, PaymentEvent
from tests.actions import pay_by_mobile_money


@pytest.fixture(autouse=True)
def payment_id(agreement):
    return pay_by_mobile_money(agreement, 1_500_000)


def test_consistent_ledger_passes(capsys):
    call_command("verify_ledger")

    assert "no differences" in capsys.readouterr().out


@pytest.mark.parametrize(
    ("model", "changes"),
    [
        (Agreement, {"paid_ugx": 1_500_001}),
        (Agreement, {"next_due_date": "2027-06-15"}),
        (Agreement, {"total_repayable_ugx": 11_000_000}),
        (Instalment, {"paid_ugx": 125_000}),
        (Payment, {"amount_ugx": 1_499_999}),
        (Payment, {"status": "reversed"}),
    ],
)
def test_corrupted_row_fails_verification(model, changes):
    model.objects.update(**changes)

    with pytest.raises(CommandError, match="differences"):
        call_command("verify_ledger")


@pytest.mark.parametrize(
    ("model", "changes", "expected_constraint"),
    [
        (Instalment, {"paid_ugx": 1_000_001}, "instalment_not_overpaid"),
        (Agreement, {"status": "completed"}, "agreement_status_matches_balance"),
        (Payment, {"excess_ugx": 1_500_001}, "payment_amounts_in_order"),
        (Payment, {"status": "failed"}, "payment_settled_at_matches_status"),
        (PaymentAllocation, {"amount_ugx": 1}, "append-only"),
        (PaymentEvent, {"amount_ugx": 1}, "append-only"),
    ],
)
def test_database_refuses_a_broken_invariant(model, changes, expected_constraint):
    with pytest.raises(IntegrityError, match=expected_constraint):
        model.objects.update(**changes)


@pytest.mark.parametrize("model", [PaymentAllocation, PaymentEvent])
def test_database_refuses_to_delete_history(model):
    with pytest.raises(IntegrityError, match="append-only"):
        model.objects.all().delete()


def test_database_refuses_a_second_success_event(payment_id):
    with pytest.raises(IntegrityError, match="payment_enters_status_once"):
        PaymentEvent.objects.create(payment_id=payment_id, status="success", amount_ugx=1)
