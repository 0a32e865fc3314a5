import uuid
from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import OneTimeCode
from tests.actions import request_code, run_job, sign_in, verify_code
from tests.clients import get_error, post_json
from tests.concurrency import run_in_parallel

PHONE = "+256772123456"

pytestmark = pytest.mark.django_db


def post_code_request(contact=PHONE, **options):
    return post_json(None, "/auth/code", {"contact": contact}, **options)


@pytest.mark.parametrize("contact", [PHONE, "name@example.com"])
def test_new_contact_becomes_a_buyer(contact):
    user = sign_in(contact)["user"]

    assert (user["role"], user["kyc_status"]) == ("buyer", "none")


def test_access_token_carries_the_user_id_and_role(agent):
    token = AccessToken(sign_in(agent.email)["access"])

    assert (token["user_id"], token["role"]) == (str(agent.id), "agent")


def test_two_spellings_of_a_number_are_one_account():
    assert sign_in("0772 123456")["user"]["id"] == sign_in("+256 (0)772-123-456")["user"]["id"]


def test_code_keeps_its_leading_zeros_and_works_once(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: 4217)
    request_code(PHONE)

    statuses = [verify_code(PHONE, code).status_code for code in ("4217", "004217", "004217")]

    assert statuses == [400, 200, 400]


def test_code_may_be_typed_with_a_space():
    code = request_code(PHONE)

    assert verify_code(PHONE, f"{code[:3]} {code[3:]}").status_code == 200


def test_code_expires_after_ten_minutes(clock):
    code = request_code(PHONE)
    clock.shift(timedelta(minutes=10))

    assert get_error(verify_code(PHONE, code)) == (400, "code_expired")


def test_fifth_try_is_still_allowed():
    code = request_code(PHONE)
    for _ in range(4):
        verify_code(PHONE, "wrong")

    assert verify_code(PHONE, code).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_fifty_parallel_wrong_codes_use_five_tries():
    code = request_code(PHONE)

    responses = run_in_parallel(*[partial(verify_code, PHONE, "wrong")] * 50)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_wrong": 5, "code_locked": 45}
    assert get_error(verify_code(PHONE, code)) == (400, "code_locked")


def test_sixth_code_in_an_hour_is_refused():
    assert [post_code_request().status_code for _ in range(6)] == [200] * 5 + [429]


def test_code_requests_are_limited_per_address(settings):
    settings.RATE_LIMITS = {"code_request": (1, 3600)}
    address = uuid.uuid4().hex
    post_code_request(REMOTE_ADDR=address)

    response = post_code_request("0772999999", REMOTE_ADDR=address, HTTP_X_FORWARDED_FOR="forged")

    assert get_error(response) == (429, "rate_limited")


def test_replies_do_not_reveal_whether_an_account_exists():
    replies_before = [post_code_request().json(), verify_code(PHONE, "wrong").json()]
    sign_in(PHONE)

    assert [post_code_request().json(), verify_code(PHONE, "wrong").json()] == replies_before


def test_without_an_sms_gateway_the_user_is_told_to_use_email(settings):
    settings.SMS_SENDER = None

    assert "e-mail" in post_code_request().json()["message"]


def test_expired_code_is_deleted(clock):
    request_code(PHONE)
    clock.shift(timedelta(hours=2))

    run_job("delete_expired_credentials")

    assert not OneTimeCode.objects.exists()
