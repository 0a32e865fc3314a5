from decimal import Decimal

import pytest

from tests.actions import get_agreement, make_offer
from tests.clients import create_client, get_json, list_values
from tests.factories import VehicleFactory, create_test_agreement


def publish_terms(agent, **overrides):
    body = {"annual_rate_pct": "24", "min_deposit_pct": 20, "max_term_months": 12} | overrides
    create_client(agent).put(f"/companies/{agent.company_id}/financing-terms", body)


def list_estimates(user, **query):
    return list_values(user, "/vehicles", "estimated_instalment_ugx", query)


def test_estimate_is_null_without_terms(buyer, vehicle):
    assert list_estimates(buyer) == [None]


@pytest.mark.parametrize("price_ugx", [1_249_999, 625_000_002])
def test_estimate_is_null_outside_the_principal_limits(agent, price_ugx):
    VehicleFactory(company=agent.company, price_ugx=price_ugx)

    publish_terms(agent)

    assert list_estimates(agent) == [None]


def test_card_quote_offer_and_agreement_show_one_instalment(buyer, agent, consultation):
    terms = {"principal_ugx": 12_000_000, "annual_rate_pct": Decimal(24), "term_months": 12}
    publish_terms(agent)

    instalments = [
        list_estimates(buyer)[0],
        get_json(buyer, "/quotes", terms)["instalment_ugx"],
        make_offer(agent, consultation).json()["cost"]["instalment_ugx"],
        get_agreement(create_test_agreement(**terms))["instalments"][0]["amount_due_ugx"],
    ]

    assert instalments == [1_134_716] * 4


@pytest.mark.parametrize(("limit_ugx", "expected"), [(1_134_716, [1_134_716]), (1_134_715, [])])
def test_monthly_limit_is_inclusive(agent, vehicle, limit_ugx, expected):
    publish_terms(agent)

    assert list_estimates(agent, max_instalment_ugx=limit_ugx) == expected


def test_monthly_limit_follows_changed_terms(agent, vehicle):
    publish_terms(agent)

    publish_terms(agent, annual_rate_pct="0")

    assert list_estimates(agent, max_instalment_ugx=1_000_000) == [1_000_000]


def test_estimate_follows_a_changed_price(agent, vehicle):
    publish_terms(agent, annual_rate_pct="0")

    create_client(agent).patch(f"/vehicles/{vehicle.id}", {"price_ugx": 30_000_000})

    assert list_estimates(agent) == [2_000_000]
