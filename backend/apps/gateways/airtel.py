"""Airtel Money Collection API."""

import json
import logging
from http import HTTPStatus
from typing import Any
from uuid import UUID

import httpx
from django.conf import settings

from apps.gateways.airtel_signing import build_signature_headers
from apps.gateways.errors import GatewayError
from apps.gateways.payments import (
    ChargeOutcome,
    ChargeResult,
    ChargeState,
    ChargeStatus,
    FailureReason,
    PaymentProvider,
)
from apps.gateways.transport import BearerSession, get_text, read_json, require_status, send_request

logger = logging.getLogger(__name__)

FINAL_STATES = {"TS": ChargeState.SUCCEEDED, "TF": ChargeState.FAILED, "TE": ChargeState.FAILED}
NOT_FOUND_CODES = {"DP00800001025", "ESB000045"}
# Codes that prove that no money moved. Any other code leaves the outcome to an enquiry.
FAILURE_REASONS = {
    "DP00800001002": FailureReason.DECLINED,
    "DP00800001003": FailureReason.WALLET_LIMIT,
    "DP00800001004": FailureReason.WALLET_LIMIT,
    "DP00800001005": FailureReason.PROMPT_EXPIRED,
    "DP00800001007": FailureReason.LOW_BALANCE,
    "DP00800001008": FailureReason.DECLINED,
    "DP00800001009": FailureReason.DECLINED,
    "DP00800001010": FailureReason.NO_WALLET,
    "DP00800001026": FailureReason.PROVIDER_ERROR,
    "DP00800001029": FailureReason.PROMPT_EXPIRED,
    "ESB000033": FailureReason.NO_WALLET,
    "ESB000034": FailureReason.PROVIDER_ERROR,
    "ESB000035": FailureReason.PROVIDER_ERROR,
    "ESB000036": FailureReason.NO_WALLET,
    "ESB000039": FailureReason.PROVIDER_ERROR,
    "ROUTER001": FailureReason.PROVIDER_ERROR,
    "ROUTER003": FailureReason.PROVIDER_ERROR,
    "ROUTER005": FailureReason.PROVIDER_ERROR,
    "ROUTER006": FailureReason.PROVIDER_ERROR,
    "ROUTER007": FailureReason.PROVIDER_ERROR,
    "ROUTER112": FailureReason.PROVIDER_ERROR,
    "ROUTER119": FailureReason.PROVIDER_ERROR,
}


class AirtelProvider(PaymentProvider):
    def __init__(self) -> None:
        self.session = BearerSession(
            base_url=settings.AIRTEL["base_url"],
            headers={"X-Country": "UG", "X-Currency": "UGX", "Content-Type": "application/json"},
            request_token=_request_token,
        )

    def charge(self, phone: str, amount_ugx: int, reference: UUID) -> ChargeResult:
        market = {"country": "UG", "currency": self.currency}
        body = {
            "reference": "YangeRepayment",
            "subscriber": {**market, "msisdn": phone.removeprefix("+256")},
            "transaction": {**market, "amount": amount_ugx, "id": reference.hex},
        }
        content = json.dumps(body).encode()
        public_key = settings.AIRTEL["public_key"]
        headers = build_signature_headers(content, public_key) if public_key else {}
        path = f"/merchant/{settings.AIRTEL['api_version']}/payments/"
        try:
            response = self.session.send_request("POST", path, headers, content=content)
        except GatewayError as error:
            logger.warning("Airtel charge reference=%s is unknown: %s", reference, error)
            return ChargeResult(ChargeOutcome.UNKNOWN)
        return _read_charge_result(response)

    def fetch_status(self, reference: UUID) -> ChargeStatus:
        response = self.session.send_request("GET", f"/standard/v1/payments/{reference.hex}")
        body = read_json(response)
        if NOT_FOUND_CODES.intersection(_list_codes(body)):
            return ChargeStatus(ChargeState.NOT_FOUND)
        require_status(response, HTTPStatus.OK)
        status = get_text(body, "data", "transaction", "status")
        reason = FailureReason.PROMPT_EXPIRED if status == "TE" else _find_failure_reason(body)
        return ChargeStatus(
            state=FINAL_STATES.get(status, ChargeState.PENDING),
            provider_ref=get_text(body, "data", "transaction", "airtel_money_id"),
            failure_reason=reason or FailureReason.PROVIDER_ERROR,
            payload=response.text,
        )

    def read_callback_reference(self, body: Any) -> str:
        return get_text(body, "transaction", "id")


def _request_token() -> httpx.Response:
    credentials = {
        "client_id": settings.AIRTEL["client_id"],
        "client_secret": settings.AIRTEL["client_secret"],
        "grant_type": "client_credentials",
    }
    return send_request("POST", settings.AIRTEL["base_url"], "/auth/oauth2/token", json=credentials)


def _read_charge_result(response: httpx.Response) -> ChargeResult:
    body = read_json(response)
    if response.is_success and get_text(body, "status", "success") == "True":
        return ChargeResult(ChargeOutcome.ACCEPTED)
    logger.warning(
        "Airtel charge returned HTTP %d, codes=%r", response.status_code, _list_codes(body)
    )
    if reason := _find_failure_reason(body):
        return ChargeResult(ChargeOutcome.REFUSED, reason)
    if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        return ChargeResult(ChargeOutcome.REFUSED)
    return ChargeResult(ChargeOutcome.UNKNOWN)


def _list_codes(body: Any) -> list[str]:
    """Return the reply's codes, most specific first."""
    return [get_text(body, "status", key) for key in ("response_code", "result_code", "code")]


def _find_failure_reason(body: Any) -> FailureReason | None:
    for code in _list_codes(body):
        if code in FAILURE_REASONS:
            return FAILURE_REASONS[code]
    return None
