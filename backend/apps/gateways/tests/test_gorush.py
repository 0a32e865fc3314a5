import json

import pytest

from apps.gateways.gorush import GorushSender
from apps.gateways.push import PushMessage


@pytest.fixture
def route(settings, respx_mock):
    settings.GORUSH = {"base_url": "http://gorush.test", "token": "", "ios_topic": "ug.yange.app"}
    return respx_mock.post("http://gorush.test/api/push").respond(json={"success": "ok"})


def send_batches(route, platform, message_count=1):
    message = PushMessage("token", platform, "Title", "Body", {"kind": "agreement"})
    GorushSender().send_pushes([message] * message_count)
    return [json.loads(call.request.content)["notifications"] for call in route.calls]


def test_android_item_has_flat_data_and_no_broadcast_topic(route):
    [[item]] = send_batches(route, "android")

    assert (item["platform"], item["data"], item.get("topic")) == (2, {"kind": "agreement"}, None)


def test_ios_item_nests_data_under_body(route):
    [[item]] = send_batches(route, "ios")

    assert (item["platform"], item["topic"]) == (1, "ug.yange.app")
    assert item["data"] == {"body": {"kind": "agreement"}}


def test_a_request_holds_at_most_100_items(route):
    assert [len(batch) for batch in send_batches(route, "android", 150)] == [100, 50]
