from collections.abc import Callable
from functools import cache
from http import HTTPStatus
from typing import Any

import httpx
from django.core.cache import cache as token_cache

from apps.gateways.errors import GatewayError, GatewayUnavailableError

# MTN's token call has been reported to take 20 s.
PROVIDER_TIMEOUT_SECONDS = 30
MESSAGE_TIMEOUT_SECONDS = 10
TOKEN_LIFETIME_USED = 0.8


@cache
def _get_http_client() -> httpx.Client:
    # MTN's firewall refuses the default User-Agent of common HTTP libraries.
    return httpx.Client(headers={"User-Agent": "Yange/1.0"}, timeout=PROVIDER_TIMEOUT_SECONDS)


def send_request(method: str, base_url: str, path: str, **options: Any) -> httpx.Response:
    try:
        return _get_http_client().request(method, base_url.rstrip("/") + path, **options)
    except httpx.RequestError as error:
        raise GatewayUnavailableError(f"{method} {path} raised {type(error).__name__}") from error


def require_status(response: httpx.Response, expected_status: HTTPStatus) -> None:
    if response.status_code != expected_status:
        error_class = GatewayUnavailableError if response.is_server_error else GatewayError
        raise error_class(
            f"{response.url.path} returned HTTP {response.status_code}, expected {expected_status}"
        )


def read_json(response: httpx.Response) -> Any:
    """Return the decoded body, or None for the HTML pages that provider firewalls send."""
    try:
        return response.json()
    except ValueError:
        return None


def get_text(document: Any, *keys: str) -> str:
    """Return the string or number at `keys` in a JSON document as text, or "" when absent."""
    for key in keys:
        document = document.get(key) if isinstance(document, dict) else None
    return str(document) if isinstance(document, str | int | float) else ""


class BearerSession:
    """Sends requests with a cached OAuth token, and renews the token once after a 401."""

    def __init__(
        self, *, base_url: str, headers: dict[str, str], request_token: Callable[[], httpx.Response]
    ) -> None:
        self.base_url = base_url
        self.headers = headers
        self.request_token = request_token
        self.cache_key = f"provider-token:{base_url}"

    def send_request(
        self, method: str, path: str, headers: dict[str, str] | None = None, **options: Any
    ) -> httpx.Response:
        def send_with_token(token: str) -> httpx.Response:
            all_headers = {**self.headers, **(headers or {}), "Authorization": f"Bearer {token}"}
            return send_request(method, self.base_url, path, headers=all_headers, **options)

        response = send_with_token(token_cache.get(self.cache_key) or self._renew_token())
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            return send_with_token(self._renew_token())
        return response

    def _renew_token(self) -> str:
        response = self.request_token()
        require_status(response, HTTPStatus.OK)
        body = read_json(response)
        token, expires_in = get_text(body, "access_token"), get_text(body, "expires_in")
        if not token or not expires_in.isdecimal():
            raise GatewayError(f"{response.url.path} returned no access_token or expires_in")
        token_cache.set(self.cache_key, token, int(expires_in) * TOKEN_LIFETIME_USED)
        return token
