"""MTN MoMo Collection API."""

import logging
from http import HTTPStatus
from typing import Any
from uuid import UUID

import httpx
from django.conf import settings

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

CHARGE_PATH = "/collection/v1_0/requesttopay"
# MTN refuses an empty message, and one with punctuation.
PAYER_MESSAGE = "Yange vehicle repayment"

FINAL_STATES = {"SUCCESSFUL": ChargeState.SUCCEEDED, "FAILED": ChargeState.FAILED}
FAILURE_REASONS = {
    "NOT_ENOUGH_FUNDS": FailureReason.LOW_BALANCE,
    "LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED": FailureReason.LOW_BALANCE,
    "PAYER_LIMIT_REACHED": FailureReason.WALLET_LIMIT,
    "APPROVAL_REJECTED": FailureReason.DECLINED,
    "PAYMENT_NOT_APPROVED": FailureReason.DECLINED,
    "TRANSACTION_CANCELED": FailureReason.DECLINED,
    "EXPIRED": FailureReason.PROMPT_EXPIRED,
    "COULD_NOT_PERFORM_TRANSACTION": FailureReason.PROMPT_EXPIRED,
    "PAYER_NOT_FOUND": FailureReason.NO_WALLET,
    "SENDER_ACCOUNT_NOT_ACTIVE": FailureReason.NO_WALLET,
}
# These arrive as HTTP 500, but no charge was created.
CONFIGURATION_ERRORS = {
    "NOT_ALLOWED",
    "NOT_ALLOWED_TARGET_ENVIRONMENT",
    "INVALID_CALLBACK_URL_HOST",
    "INVALID_CURRENCY",
}
# 409 means that the reference was already used, so that charge decides the result.
INCONCLUSIVE_STATUSES = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.CONFLICT}


class MtnProvider(PaymentProvider):
    def __init__(self) -> None:
        self.currency = settings.MTN["currency"]
        self.session = BearerSession(
            base_url=settings.MTN["base_url"],
            headers={
                "Ocp-Apim-Subscription-Key": settings.MTN["subscription_key"],
                "X-Target-Environment": settings.MTN["target_environment"],
            },
            request_token=self._request_token,
        )

    def charge(self, phone: str, amount_ugx: int, reference: UUID) -> ChargeResult:
        headers = {
            "X-Reference-Id": str(reference),
            "X-Callback-Url": f"{settings.PUBLIC_URL}/providers/mtn/callback",
        }
        body = {
            "amount": str(amount_ugx),
            "currency": self.currency,
            "externalId": str(reference),
            "payer": {"partyIdType": "MSISDN", "partyId": phone.removeprefix("+")},
            "payerMessage": PAYER_MESSAGE,
            "payeeNote": PAYER_MESSAGE,
        }
        try:
            response = self.session.send_request("POST", CHARGE_PATH, headers, json=body)
        except GatewayError as error:
            logger.warning("MTN charge reference=%s is unknown: %s", reference, error)
            return ChargeResult(ChargeOutcome.UNKNOWN)
        return _read_charge_result(response)

    def fetch_status(self, reference: UUID) -> ChargeStatus:
        response = self.session.send_request("GET", f"{CHARGE_PATH}/{reference}")
        if response.status_code == HTTPStatus.NOT_FOUND:
            return ChargeStatus(ChargeState.NOT_FOUND)
        require_status(response, HTTPStatus.OK)
        body = read_json(response)
        reason_code = get_text(body, "reason", "code") or get_text(body, "reason")
        return ChargeStatus(
            state=FINAL_STATES.get(get_text(body, "status"), ChargeState.PENDING),
            provider_ref=get_text(body, "financialTransactionId"),
            amount=get_text(body, "amount"),
            currency=get_text(body, "currency"),
            failure_reason=FAILURE_REASONS.get(reason_code, FailureReason.PROVIDER_ERROR),
            payload=response.text,
        )

    def read_callback_reference(self, body: Any) -> str:
        return get_text(body, "externalId")

    def _request_token(self) -> httpx.Response:
        return send_request(
            "POST",
            settings.MTN["base_url"],
            "/collection/token/",
            headers=self.session.headers,
            auth=(settings.MTN["api_user"], settings.MTN["api_key"]),
        )


def _read_charge_result(response: httpx.Response) -> ChargeResult:
    if response.status_code == HTTPStatus.ACCEPTED:
        return ChargeResult(ChargeOutcome.ACCEPTED)
    code = get_text(read_json(response), "code")
    logger.warning("MTN charge returned HTTP %d, code=%r", response.status_code, code)
    is_rejected = response.is_client_error and response.status_code not in INCONCLUSIVE_STATUSES
    if is_rejected or code in CONFIGURATION_ERRORS:
        reason = FAILURE_REASONS.get(code, FailureReason.PROVIDER_ERROR)
        return ChargeResult(ChargeOutcome.REFUSED, reason)
    return ChargeResult(ChargeOutcome.UNKNOWN)
