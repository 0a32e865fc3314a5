"""Random sequences of payment events, checked against an independent count of the money."""

from datetime import timedelta
from decimal import Decimal

from django.db import transaction
from django.db.models import Sum
from django.utils import timezone
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from apps.payments.jobs import expire_payments
from apps.payments.ledger import find_ledger_differences
from apps.payments.models import PaymentAllocation
from apps.payments.tasks import confirm_payment
from tests import actions
from tests.factories import create_test_agreement

PERCENTAGES = st.sampled_from([1, 17, 40, 75, 100])


class PaymentMachine(RuleBasedStateMachine):
    undecided_charges = Bundle("undecided_charges")
    decided_charges = Bundle("decided_charges")
    cash_payments = Bundle("cash_payments")

    def __init__(self):
        super().__init__()
        self.savepoint_id = transaction.savepoint()
        self.agreement = create_test_agreement(
            principal_ugx=3_000_000, annual_rate_pct=Decimal(24), term_months=6
        )
        self.received_ugx = 0

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    @rule(target=undecided_charges, percentage=PERCENTAGES)
    def start_charge(self, percentage):
        response = actions.post_payment(self.agreement, self.get_share_of_balance(percentage))
        return response.json() if response.status_code == 201 else multiple()

    @rule(target=decided_charges, payment=consumes(undecided_charges), is_late=st.booleans())
    def approve_charge(self, payment, is_late):
        if is_late:
            self.expire_charges()
        actions.decide_charge(payment["id"], "success")
        self.received_ugx += payment["amount_ugx"]
        return payment

    @rule(target=decided_charges, payment=consumes(undecided_charges))
    def decline_charge(self, payment):
        actions.decide_charge(payment["id"], "failed")
        return payment

    @rule(payment=decided_charges)
    def duplicate_callback(self, payment):
        confirm_payment(payment["id"])

    @rule()
    def expire_charges(self):
        expire_payments(now=timezone.now() + timedelta(hours=25))

    @rule(target=cash_payments, percentage=PERCENTAGES)
    def record_cash(self, percentage):
        response = actions.record_cash(self.agreement, self.get_share_of_balance(percentage))
        if response.status_code != 201:
            return multiple()
        self.received_ugx += response.json()["amount_ugx"]
        return response.json()

    @rule(payment=consumes(cash_payments))
    def reverse_cash(self, payment):
        actions.reverse_payment(self.agreement, payment["id"])
        self.received_ugx -= payment["amount_ugx"]

    @invariant()
    def check_received_money_equals_allocations_plus_excess(self):
        allocated = PaymentAllocation.objects.aggregate(total=Sum("amount_ugx", default=0))
        excess = self.agreement.payments.aggregate(total=Sum("excess_ugx", default=0))
        assert self.received_ugx == allocated["total"] + excess["total"]

    @invariant()
    def check_instalments_fill_oldest_first(self):
        remaining_ugx = self.received_ugx
        for instalment in self.agreement.instalments.order_by("number"):
            assert instalment.paid_ugx == min(remaining_ugx, instalment.amount_due_ugx)
            remaining_ugx -= instalment.paid_ugx

    @invariant()
    def check_completed_exactly_when_paid(self):
        self.agreement.refresh_from_db()
        is_paid = self.received_ugx >= self.agreement.total_repayable_ugx
        assert (self.agreement.status == "completed") == is_paid

    @invariant()
    def check_ledger(self):
        assert list(find_ledger_differences()) == []

    def get_share_of_balance(self, percentage):
        self.agreement.refresh_from_db()
        return self.agreement.outstanding_ugx * percentage // 100


def test_money_invariants_hold_in_any_order_of_events(db):
    run_state_machine_as_test(
        seed(2027)(PaymentMachine),
        settings=settings(
            max_examples=40,
            stateful_step_count=20,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
