from datetime import date

import pytest

from tests.clients import list_values
from tests.factories import BuyerFactory, create_test_agreement


@pytest.fixture
def late_agreement(agreement, agent):
    """Overdue since 18 December, with another instalment due on 18 January."""
    buyer = BuyerFactory(full_name="Late Payer", phone="+256772123456")
    return create_test_agreement(agent=agent, buyer=buyer, start_date=date(2026, 11, 18))


@pytest.mark.parametrize(
    "query",
    [
        {"search": "payer LATE"},
        {"search": "0772 123456"},
        {"search": "077212"},
        {"in_arrears": True},
        {"due_this_week": True},
    ],
)
def test_filter_finds_only_the_late_agreement(agent, late_agreement, query):
    assert list_values(agent, "/agreements", "id", query) == [str(late_agreement.id)]


def test_search_by_reference(agent, late_agreement):
    query = {"search": late_agreement.reference.lower()}

    assert list_values(agent, "/agreements", "id", query) == [str(late_agreement.id)]


def test_filter_for_agreements_without_arrears(agent, agreement, late_agreement):
    assert list_values(agent, "/agreements", "id", {"in_arrears": False}) == [str(agreement.id)]
