import pytest

from apps.gateways.errors import GatewayError, GatewayUnavailableError
from apps.gateways.kannel import KannelSender


@pytest.fixture
def route(settings, respx_mock):
    settings.KANNEL = {
        "base_url": "http://kannel.test",
        "username": "yange",
        "password": "secret",
        "sender_id": "Yange",
    }
    return respx_mock.post("http://kannel.test/cgi-bin/sendsms").respond(202)


def send_sms(text="004217 is your code"):
    KannelSender().send_sms(phone="+256772123456", text=text, validity_minutes=10)


def test_text_and_credentials_stay_out_of_the_url(route):
    send_sms()

    request = route.calls.last.request
    assert request.url.query == b""
    assert request.content == b"004217 is your code"
    assert request.headers["X-Kannel-To"] == "+256772123456"


def test_text_outside_ascii_is_sent_as_unicode(route):
    send_sms("Eŋŋoma")

    assert route.calls.last.request.headers["X-Kannel-Coding"] == "2"


@pytest.mark.parametrize(("status_code", "is_retryable"), [(400, False), (403, False), (503, True)])
def test_only_a_server_error_is_retryable(route, status_code, is_retryable):
    route.respond(status_code)

    with pytest.raises(GatewayError) as raised:
        send_sms()

    assert isinstance(raised.value, GatewayUnavailableError) == is_retryable
