import json
import uuid
from datetime import timedelta

import httpx
import pytest

from apps.gateways.errors import GatewayError
from apps.gateways.mtn import MtnProvider
from apps.gateways.payments import ChargeOutcome, ChargeState

REFERENCE = uuid.UUID("5f0c1b9e-52a4-4d0b-9c57-0e6f6d1f7a11")
CHARGE_URL = "https://mtn.test/collection/v1_0/requesttopay"


@pytest.fixture(autouse=True)
def token_route(settings, respx_mock):
    settings.MTN = {
        "base_url": "https://mtn.test",
        "subscription_key": "subscription",
        "api_user": "user",
        "api_key": "key",
        "target_environment": "mtnuganda",
        "currency": "UGX",
    }
    return respx_mock.post("https://mtn.test/collection/token/").respond(
        json={"access_token": "token", "expires_in": 3600}
    )


def send_charge():
    return MtnProvider().charge("+256772123456", 1_500_000, REFERENCE)


def fetch_status(respx_mock, status_code=200, **reply):
    respx_mock.get(f"{CHARGE_URL}/{REFERENCE}").respond(status_code, **reply)
    return MtnProvider().fetch_status(REFERENCE)


def test_charge_request_has_the_documented_shape(respx_mock):
    route = respx_mock.post(CHARGE_URL).respond(202)

    send_charge()

    request = route.calls.last.request
    assert request.headers["X-Reference-Id"] == str(REFERENCE)
    assert request.headers["Authorization"] == "Bearer token"
    assert request.headers["X-Callback-Url"].endswith("/providers/mtn/callback")
    assert json.loads(request.content) == {
        "amount": "1500000",
        "currency": "UGX",
        "externalId": str(REFERENCE),
        "payer": {"partyIdType": "MSISDN", "partyId": "256772123456"},
        "payerMessage": "Yange vehicle repayment",
        "payeeNote": "Yange vehicle repayment",
    }


def test_token_request_has_the_documented_shape(respx_mock, token_route):
    respx_mock.post(CHARGE_URL).respond(202)

    send_charge()

    request = token_route.calls.last.request
    assert request.content == b""
    assert request.headers["Authorization"] == "Basic dXNlcjprZXk="
    assert request.headers["X-Target-Environment"] == "mtnuganda"
    assert request.headers["Ocp-Apim-Subscription-Key"] == "subscription"


@pytest.mark.parametrize(("minutes_later", "expected_count"), [(45, 1), (50, 2)])
def test_token_is_reused_until_shortly_before_expiry(
    respx_mock, token_route, clock, minutes_later, expected_count
):
    respx_mock.post(CHARGE_URL).respond(202)

    send_charge()
    clock.shift(timedelta(minutes=minutes_later))
    send_charge()

    assert token_route.call_count == expected_count


def test_revoked_token_is_renewed(respx_mock):
    respx_mock.post(CHARGE_URL).side_effect = [httpx.Response(401), httpx.Response(202)]

    assert send_charge().outcome == ChargeOutcome.ACCEPTED


@pytest.mark.parametrize(
    ("reply", "expected_outcome"),
    [
        (httpx.Response(202), ChargeOutcome.ACCEPTED),
        (httpx.Response(400), ChargeOutcome.REFUSED),
        (httpx.Response(403, html="<h1>Forbidden</h1>"), ChargeOutcome.REFUSED),
        (httpx.Response(500, json={"code": "INVALID_CURRENCY"}), ChargeOutcome.REFUSED),
        (httpx.Response(500, json={"code": "INTERNAL_PROCESSING_ERROR"}), ChargeOutcome.UNKNOWN),
        (httpx.Response(409, json={"code": "RESOURCE_ALREADY_EXIST"}), ChargeOutcome.UNKNOWN),
        (httpx.Response(200, html="<h1>Request Rejected</h1>"), ChargeOutcome.UNKNOWN),
        (httpx.ReadTimeout("timeout"), ChargeOutcome.UNKNOWN),
    ],
)
def test_charge_outcome(respx_mock, reply, expected_outcome):
    respx_mock.post(CHARGE_URL).side_effect = [reply]

    assert send_charge().outcome == expected_outcome


@pytest.mark.parametrize("convert", [str, int])
def test_success_is_read_from_strings_or_numbers(respx_mock, convert):
    body = {"status": "SUCCESSFUL", "amount": convert(1500), "financialTransactionId": convert(77)}

    status = fetch_status(respx_mock, json=body)

    assert (status.state, status.amount, status.provider_ref) == (
        ChargeState.SUCCEEDED,
        "1500",
        "77",
    )


@pytest.mark.parametrize(
    ("reason", "expected_reason"),
    [
        ("NOT_ENOUGH_FUNDS", "low_balance"),
        ("LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED", "low_balance"),
        ({"code": "PAYER_LIMIT_REACHED"}, "wallet_limit"),
        ("APPROVAL_REJECTED", "declined"),
        ("EXPIRED", "prompt_expired"),
        ("PAYER_NOT_FOUND", "no_wallet"),
        ("UNDOCUMENTED", "provider_error"),
        (None, "provider_error"),
    ],
)
def test_failure_reason(respx_mock, reason, expected_reason):
    status = fetch_status(respx_mock, json={"status": "FAILED", "reason": reason})

    assert (status.state, status.failure_reason) == (ChargeState.FAILED, expected_reason)


@pytest.mark.parametrize(
    "reply", [{"json": {"status": "PENDING"}}, {"json": {"status": "CREATED"}}, {"html": "<p>"}]
)
def test_any_other_status_stays_pending(respx_mock, reply):
    assert fetch_status(respx_mock, **reply).state == ChargeState.PENDING


def test_unknown_reference_is_not_found(respx_mock):
    assert fetch_status(respx_mock, 404).state == ChargeState.NOT_FOUND


def test_failed_query_is_not_a_failed_payment(respx_mock):
    with pytest.raises(GatewayError, match="HTTP 500"):
        fetch_status(respx_mock, 500, json={"status": "FAILED"})
