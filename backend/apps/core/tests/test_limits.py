import pytest

from tests.clients import create_client, get_error, get_json


def patch_account(user, content):
    return create_client(user).patch("/me", content, content_type="application/json")


def test_refused_body_is_read_to_its_end(buyer):
    response = patch_account(buyer, "x" * 70_000)

    assert response.wsgi_request.read() == b""


def test_json_body_above_64_kb_is_refused(buyer):
    response = patch_account(buyer, '{"district": "%s"}' % ("x" * 70_000))

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("[" * 20_000 + "]" * 20_000, id="deep"),
        pytest.param('{"language": %s}' % ("9" * 5000), id="huge number"),
        r'{"full_name": "a\u0000b"}',
        r'{"full_name": "\ud800"}',
        r'{"language": "\ud800"}',
        '{"language": NaN}',
        "[]",
        "null",
        "{",
    ],
)
def test_malformed_json_gets_400(buyer, content):
    assert patch_account(buyer, content).status_code == 400


def test_emoji_is_stored_intact(buyer):
    create_client(buyer).patch("/me", {"full_name": "Ŋoma 🚗👩‍👧"})

    assert get_json(buyer, "/me")["full_name"] == "Ŋoma 🚗👩‍👧"


def test_writes_above_the_rate_limit_are_refused(buyer, settings):
    settings.RATE_LIMITS = {"write": (2, 3600)}

    statuses = [patch_account(buyer, "{}").status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


def test_unknown_route_has_the_standard_error_shape(db):
    assert set(create_client().get("/unknown").json()) == {"code", "message", "fields"}
