import pytest

from dev.outbox import list_messages
from tests.actions import list_notification_titles, record_cash, register_device
from tests.clients import get_json, list_values, post_json


def count_unread(user):
    return get_json(user, "/notifications/unread-count")["unread_count"]


def test_push_names_the_record_to_open(agreement, buyer):
    register_device(buyer)

    payment_id = record_cash(agreement, 1_000_000).json()["id"]

    [push] = list_messages("test-token")
    assert (push["data"]["kind"], push["data"]["target_id"]) == ("payment_result", payment_id)


def test_muted_push_still_reaches_the_inbox(agreement, buyer):
    register_device(buyer)
    buyer.save_changes(push_updates=False)

    record_cash(agreement, 1_000_000)

    assert list_messages("test-token") == []
    assert "Payment received" in list_notification_titles(buyer)


def test_inbox_works_without_a_push_gateway(agreement, buyer, settings):
    settings.PUSH_SENDER = None

    record_cash(agreement, 1_000_000)

    assert "Payment received" in list_notification_titles(buyer)


@pytest.mark.parametrize(("status_code", "expected_count"), [(503, 5), (400, 1)])
def test_push_retries_are_bounded(agreement, settings, respx_mock, status_code, expected_count):
    settings.PUSH_SENDER = "apps.gateways.gorush.GorushSender"
    settings.GORUSH = {"base_url": "http://gorush.test", "token": ""}
    route = respx_mock.post("http://gorush.test/api/push").respond(status_code)
    register_device(agreement.buyer)

    record_cash(agreement, 1_000_000)

    assert route.call_count == expected_count


def test_reading_one_lowers_the_unread_count(agreement, buyer):
    record_cash(agreement, 1_000_000)
    newest_id, _ = list_values(buyer, "/notifications", "id")

    post_json(buyer, f"/notifications/{newest_id}/read")

    assert count_unread(buyer) == 1


def test_mark_all_read_clears_the_unread_count(agreement, buyer):
    record_cash(agreement, 1_000_000)

    post_json(buyer, "/notifications/read-all")

    assert count_unread(buyer) == 0
