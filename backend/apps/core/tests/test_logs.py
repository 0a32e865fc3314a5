import logging

import pytest

from apps.core.logs import RedactingFormatter
from tests.clients import create_client


def format_message(message):
    return RedactingFormatter("%(message)s").format(logging.makeLogRecord({"msg": message}))


@pytest.mark.parametrize(
    "secret",
    [
        "+256772123456",
        "0772 123456",
        "name@example.com",
        "CM90012345ABCD",
        "eyJhbGciOi.eyJ1c2VyIjo.c2lnbmF0dXJl",
        "/media/encrypted/a.jpg?expires=1&signature=f00d",
        "DETAIL:  Failing row contains (Test Buyer)",
    ],
)
def test_personal_data_is_redacted(secret):
    assert format_message(f"value={secret}") == "value=[redacted]"


def test_record_id_is_kept():
    message = "payment id=0b712345-6789-4c5e-9f10-772123456abc"

    assert format_message(message) == message


def test_request_log_carries_the_id_of_the_response(db, caplog):
    caplog.handler.setFormatter(RedactingFormatter("%(request_id)s %(message)s"))

    response = create_client().get("/ping")

    assert f"{response['X-Request-ID']} GET /ping 204" in caplog.text
