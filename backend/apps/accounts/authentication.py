from django.utils import translation
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from apps.accounts.models import User
from apps.accounts.sessions import get_session_user


class UserRequest(Request):
    """The type of `request` in a view that requires sign-in."""

    user: User
    auth: Token


class AccessTokenAuthentication(JWTAuthentication):
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        user = get_session_user(validated_token)
        translation.activate(user.language)
        return user


class AccessTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "apps.accounts.authentication.AccessTokenAuthentication"
