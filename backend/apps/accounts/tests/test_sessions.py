from datetime import timedelta

import pytest

from apps.accounts.sessions import start_session
from tests.actions import register_device
from tests.clients import create_client, post_json
from tests.factories import BuyerFactory


@pytest.fixture
def credentials(buyer):
    return start_session(user=buyer)


@pytest.fixture
def headers(credentials):
    return {"Authorization": f"Bearer {credentials.access}"}


def refresh_token(credentials):
    return post_json(None, "/auth/refresh", {"refresh": credentials.refresh})


def sign_out(credentials):
    post_json(None, "/auth/sign-out", {"refresh": credentials.refresh})


def test_refresh_can_be_repeated_after_a_lost_response(credentials):
    assert [refresh_token(credentials).status_code for _ in range(2)] == [200, 200]


def test_refresh_works_after_thirty_days(credentials, clock):
    clock.shift(timedelta(days=31))

    assert refresh_token(credentials).status_code == 200


def test_sign_out_revokes_both_tokens(credentials, headers):
    sign_out(credentials)

    assert refresh_token(credentials).status_code == 401
    assert create_client().get("/me", headers=headers).status_code == 401


def test_sign_out_unregisters_the_device(buyer, credentials, headers):
    response = post_json(None, "/devices", {"push_token": "a", "platform": "ios"}, headers=headers)
    assert response.status_code == 201

    sign_out(credentials)

    assert not buyer.devices.exists()


def test_sign_out_leaves_other_sessions(buyer, credentials):
    sign_out(start_session(user=buyer))

    assert refresh_token(credentials).status_code == 200


def test_sign_out_everywhere_revokes_other_sessions(buyer, credentials):
    create_client(buyer).delete("/me/sessions")

    assert refresh_token(credentials).status_code == 401


def test_push_token_moves_to_the_next_user_of_the_phone(buyer):
    next_user = BuyerFactory()

    register_device(buyer)
    register_device(next_user)

    assert (buyer.devices.count(), next_user.devices.count()) == (0, 1)
