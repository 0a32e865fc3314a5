import json
import uuid
from datetime import timedelta
from threading import Thread

import pytest
import uvicorn
from websockets import ConnectionClosed
from websockets.sync.client import connect

from apps.accounts.sessions import start_session
from apps.realtime.events import Resource, publish_change
from config.asgi import application
from tests.actions import record_cash
from tests.clients import create_client
from tests.factories import AgentFactory, BuyerFactory

RECEIVE_TIMEOUT_SECONDS = 10

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def socket():
    config = uvicorn.Config(application, port=0, lifespan="off", log_config=None)
    server, listener = uvicorn.Server(config), config.bind_socket()
    listener.listen()
    thread = Thread(target=server.run, args=([listener],))
    thread.start()
    with connect(f"ws://127.0.0.1:{listener.getsockname()[1]}/ws/events") as client:
        yield client
    server.should_exit = True
    thread.join()


def receive_event(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


def authenticate_socket(socket, user):
    socket.send(start_session(user=user).access)
    assert receive_event(socket)["resource"] == "connection"


def drain_events(socket, user):
    """Return the events so far. They arrive in order, so a sentinel marks the end."""
    sentinel_id = uuid.uuid4()
    publish_change(Resource.ACCOUNT, sentinel_id, audience_ids=[user.id])
    sentinel = {"resource": "account", "id": str(sentinel_id)}
    return list(iter(lambda: receive_event(socket), sentinel))


@pytest.mark.parametrize("party", ["buyer", "created_by"])
def test_recorded_cash_reaches_each_party(socket, agreement, party):
    user = getattr(agreement, party)
    authenticate_socket(socket, user)

    record_cash(agreement, 1_000_000)

    assert {"resource": "agreement", "id": str(agreement.id)} in drain_events(socket, user)


@pytest.mark.parametrize("user_factory", [BuyerFactory, AgentFactory])
def test_other_users_receive_nothing(socket, agreement, user_factory):
    other_user = user_factory()
    authenticate_socket(socket, other_user)

    record_cash(agreement, 1_000_000)

    assert drain_events(socket, other_user) == []


def test_invalid_token_closes_the_socket(socket):
    socket.send("not a token")

    with pytest.raises(ConnectionClosed, match="4401"):
        receive_event(socket)


def test_socket_closes_when_the_token_expires(socket, buyer, clock):
    access = start_session(user=buyer).access
    clock.shift(timedelta(minutes=14, seconds=57))
    socket.send(access)
    receive_event(socket)

    with pytest.raises(ConnectionClosed, match="4401"):
        receive_event(socket)


def test_removed_agent_is_disconnected(socket, agent, reviewer):
    authenticate_socket(socket, agent)

    create_client(reviewer).delete(f"/companies/{agent.company_id}/agents/{agent.id}")

    with pytest.raises(ConnectionClosed, match="4401"):
        receive_event(socket)


def test_idle_socket_outlives_the_blocking_read_of_redis(socket, buyer):
    authenticate_socket(socket, buyer)

    with pytest.raises(TimeoutError):
        socket.recv(timeout=6)

    assert drain_events(socket, buyer) == []
