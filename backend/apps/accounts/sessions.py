"""Sessions and their tokens.

Refresh tokens are not rotated: on a patchy network a lost reply would sign the user out. They are
revoked by deleting the `Session` row, and no token is stored.
"""

from contextlib import suppress
from dataclasses import dataclass

from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from apps.accounts.models import Session, User

SESSION_CLAIM = "session_id"


@dataclass(frozen=True)
class Credentials:
    access: str
    refresh: str
    user: User


def start_session(*, user: User) -> Credentials:
    refresh_token = RefreshToken.for_user(user)
    refresh_token[SESSION_CLAIM] = str(Session.objects.create(user=user).id)
    return Credentials(_issue_access_token(refresh_token, user), str(refresh_token), user)


def get_session_user(token: Token) -> User:
    """Load the user from the database, so a changed role or a sign-out applies at once."""
    try:
        return User.objects.get(sessions=token[SESSION_CLAIM], is_active=True)
    except User.DoesNotExist:
        raise AuthenticationFailed from None


def refresh_access_token(*, refresh: str) -> str:
    refresh_token = _decode_refresh_token(refresh)
    return _issue_access_token(refresh_token, get_session_user(refresh_token))


def end_session(*, refresh: str) -> None:
    """Revoke the session's tokens and unregister its device. An invalid token is ignored."""
    with suppress(AuthenticationFailed):
        Session.objects.filter(id=_decode_refresh_token(refresh)[SESSION_CLAIM]).delete()


def end_all_sessions(*, user: User) -> None:
    user.sessions.all().delete()


def _decode_refresh_token(refresh: str) -> RefreshToken:
    try:
        return RefreshToken(refresh)  # type: ignore[arg-type]
    except TokenError:
        raise AuthenticationFailed from None


def _issue_access_token(refresh_token: RefreshToken, user: User) -> str:
    access_token = refresh_token.access_token
    access_token["role"] = user.role
    return str(access_token)
