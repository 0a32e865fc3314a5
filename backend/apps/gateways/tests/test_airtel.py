import json
import uuid
from base64 import b64decode, b64encode

import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from apps.gateways.airtel import AirtelProvider
from apps.gateways.errors import GatewayError
from apps.gateways.payments import ChargeOutcome, ChargeState

REFERENCE = uuid.UUID("5f0c1b9e-52a4-4d0b-9c57-0e6f6d1f7a11")
CHARGE_URL = "https://airtel.test/merchant/v1/payments/"


@pytest.fixture(autouse=True)
def token_route(settings, respx_mock):
    settings.AIRTEL = {
        "base_url": "https://airtel.test/",
        "client_id": "id",
        "client_secret": "secret",
        "api_version": "v1",
        "public_key": "",
    }
    return respx_mock.post("https://airtel.test/auth/oauth2/token").respond(
        json={"access_token": "token", "expires_in": "180"}
    )


def build_reply(transaction=None, **status):
    return httpx.Response(200, json={"data": {"transaction": transaction}, "status": status})


def send_charge():
    return AirtelProvider().charge("+256701234567", 1_500_000, REFERENCE)


def fetch_status(respx_mock, reply):
    respx_mock.get(f"https://airtel.test/standard/v1/payments/{REFERENCE.hex}").mock(reply)
    return AirtelProvider().fetch_status(REFERENCE)


def test_charge_request_has_the_documented_shape(respx_mock):
    route = respx_mock.post(CHARGE_URL).mock(build_reply(success=True))

    send_charge()

    request = route.calls.last.request
    market = {"country": "UG", "currency": "UGX"}
    assert (request.headers["X-Country"], request.headers["X-Currency"]) == ("UG", "UGX")
    assert json.loads(request.content) == {
        "reference": "YangeRepayment",
        "subscriber": {**market, "msisdn": "701234567"},
        "transaction": {**market, "amount": 1_500_000, "id": REFERENCE.hex},
    }


def test_token_with_a_string_lifetime_is_cached(respx_mock, token_route):
    respx_mock.post(CHARGE_URL).mock(build_reply(success=True))

    send_charge()
    send_charge()

    assert token_route.call_count == 1


def test_v2_signature_decrypts_to_the_body(respx_mock, settings):
    private_key = rsa.generate_private_key(65537, 2048)
    der = private_key.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
    settings.AIRTEL |= {"api_version": "v2", "public_key": b64encode(der).decode()}
    route = respx_mock.post(CHARGE_URL.replace("v1", "v2")).mock(build_reply(success=True))

    send_charge()

    request = route.calls.last.request
    key_and_iv = private_key.decrypt(b64decode(request.headers["x-key"]), padding.PKCS1v15())
    key, iv = map(b64decode, key_and_iv.split(b":"))
    decryptor = Cipher(algorithms.AES256(key), modes.CBC(iv)).decryptor()
    padded_body = decryptor.update(b64decode(request.headers["x-signature"]))
    assert padded_body[: -padded_body[-1]] == request.content


@pytest.mark.parametrize(
    ("reply", "expected_outcome"),
    [
        (build_reply(success=True, response_code="DP00800001006"), ChargeOutcome.ACCEPTED),
        (build_reply(success=False, response_code="DP00800001007"), ChargeOutcome.REFUSED),
        (build_reply(success=False, result_code="ESB000036"), ChargeOutcome.REFUSED),
        (build_reply(success=False, code="ROUTER001"), ChargeOutcome.REFUSED),
        (httpx.Response(403, html="<h1>Forbidden</h1>"), ChargeOutcome.REFUSED),
        (build_reply(success=False, result_code="ESB000041"), ChargeOutcome.UNKNOWN),
        (build_reply(success=False, response_code="DP00800001024"), ChargeOutcome.UNKNOWN),
        (httpx.Response(504, html="<h1>Gateway Timeout</h1>"), ChargeOutcome.UNKNOWN),
        (httpx.ReadTimeout("timeout"), ChargeOutcome.UNKNOWN),
    ],
)
def test_charge_outcome(respx_mock, reply, expected_outcome):
    respx_mock.post(CHARGE_URL).side_effect = [reply]

    assert send_charge().outcome == expected_outcome


@pytest.mark.parametrize(
    ("code", "expected_state"),
    [
        ("TS", ChargeState.SUCCEEDED),
        ("TF", ChargeState.FAILED),
        ("TE", ChargeState.FAILED),
        ("TIP", ChargeState.PENDING),
        ("TA", ChargeState.PENDING),
        ("TI", ChargeState.PENDING),
    ],
)
def test_transaction_state(respx_mock, code, expected_state):
    assert fetch_status(respx_mock, build_reply({"status": code})).state == expected_state


@pytest.mark.parametrize(
    ("code", "expected_reason"),
    [
        ("DP00800001007", "low_balance"),
        ("DP00800001003", "wallet_limit"),
        ("DP00800001008", "declined"),
        ("DP00800001005", "prompt_expired"),
        ("DP00800001010", "no_wallet"),
        ("UNDOCUMENTED", "provider_error"),
    ],
)
def test_failure_reason(respx_mock, code, expected_reason):
    reply = build_reply({"status": "TF"}, response_code=code)

    assert fetch_status(respx_mock, reply).failure_reason == expected_reason


def test_unknown_transaction_is_not_found(respx_mock):
    reply = build_reply(success=False, response_code="DP00800001025")

    assert fetch_status(respx_mock, reply).state == ChargeState.NOT_FOUND


def test_failed_enquiry_is_not_a_failed_payment(respx_mock):
    with pytest.raises(GatewayError, match="HTTP 502"):
        fetch_status(respx_mock, httpx.Response(502, html="<h1>Bad Gateway</h1>"))


def test_callback_names_the_charge():
    body = {"transaction": {"id": REFERENCE.hex, "status_code": "TS"}}

    assert uuid.UUID(AirtelProvider().read_callback_reference(body)) == REFERENCE
