from django.test import TestCase
from django.utils import translation
from rest_framework.test import APIClient

from apps.accounts.sessions import start_session


class CommittingClient(APIClient):
    """Sends JSON, and runs the `on_commit` hooks that a test's outer transaction would hold."""

    default_format = "json"

    def request(self, **kwargs):
        with translation.override("en"), TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


def create_client(user=None):
    client = CommittingClient()
    if user:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user=user).access}")
    return client


def get_json(user, path, query=None):
    response = create_client(user).get(path, query)
    assert response.status_code == 200, response.content
    return response.json()


def post_json(user, path, body=None, **options):
    return create_client(user).post(path, body, **options)


def list_values(user, path, field, query=None):
    return [row[field] for row in get_json(user, path, query)["results"]]


def get_error(response):
    return response.status_code, response.json().get("code")
