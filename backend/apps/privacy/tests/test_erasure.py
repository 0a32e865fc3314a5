import re
from datetime import timedelta

import pytest

from apps.accounts.models import User
from apps.payments.ledger import find_ledger_differences
from apps.privacy import erasure
from apps.privacy.tests.database_dump import dump_database
from tests.actions import get_outstanding, record_cash, run_job
from tests.clients import create_client, get_error, get_json, list_values, post_json
from tests.images import list_media_files


def request_and_run_erasure(user, clock, days_later=7):
    post_json(user, "/me/deletion-request")
    clock.shift(timedelta(days=days_later))
    return run_job("erase_due_accounts")


@pytest.fixture
def erased_journey(journey, clock):
    record_cash(journey.agreement, 11_000_000)
    request_and_run_erasure(journey.buyer, clock)
    return journey


def test_every_relation_to_user_has_one_erasure_rule():
    fields = User._meta.get_fields(include_hidden=True)
    relations = [field.name for field in fields if field.auto_created and not field.concrete]

    rules = [*erasure.DELETED_RELATIONS, *erasure.ERASURE_FUNCTIONS, *erasure.RETAINED_RELATIONS]
    assert sorted(relations) == sorted(rules)


def test_dump_holds_nothing_personal(erased_journey):
    assert re.findall("(?i)private|772123456", dump_database()) == []


def test_images_are_gone(erased_journey):
    assert list_media_files() == []


def test_refresh_token_fails(erased_journey):
    assert post_json(None, "/auth/refresh", erased_journey.credentials).status_code == 401


def test_financial_records_stay_and_balance(erased_journey, agent):
    assert list_values(agent, "/agreements", "paid_ugx") == [12_000_000]
    assert list(find_ledger_differences()) == []


def test_confirmation_says_that_an_unpaid_agreement_delays_erasure(agreement, buyer):
    assert post_json(buyer, "/me/deletion-request").json()["has_unsettled_money"] is True


def test_unpaid_agreement_keeps_the_account_but_not_the_images(journey, clock):
    request_and_run_erasure(journey.buyer, clock)

    assert list_media_files() == []
    assert get_outstanding(journey.agreement) == 11_000_000


def test_account_is_erased_when_its_agreement_closes(agreement, buyer, clock):
    request_and_run_erasure(buyer, clock)

    record_cash(agreement, 12_000_000)

    assert run_job("erase_due_accounts") == 1


def test_nothing_is_erased_within_seven_days(buyer, clock):
    assert request_and_run_erasure(buyer, clock, days_later=6) == 0


def test_withdrawn_request_erases_nothing(buyer, clock):
    post_json(buyer, "/me/deletion-request")
    create_client(buyer).delete("/me/deletion-request")
    clock.shift(timedelta(days=8))

    assert run_job("erase_due_accounts") == 0


def test_request_cannot_be_withdrawn_after_seven_days(agreement, buyer, clock):
    request_and_run_erasure(buyer, clock)

    response = create_client(buyer).delete("/me/deletion-request")

    assert get_error(response) == (409, "withdrawal_period_over")


def test_export_has_every_kind_of_record(journey):
    export = get_json(journey.buyer, "/me/export")

    assert export["kyc_documents"][0]["doc_number"] == "CM90012345ABCD"
    assert [name for name, records in export.items() if not records] == []
