from collections.abc import Callable
from typing import TYPE_CHECKING, Any, TypeVar

from django.db import models
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

if TYPE_CHECKING:
    from rest_framework.views import APIView

Handler = TypeVar("Handler", bound=Callable[..., Any])


class Role(models.TextChoices):
    BUYER = "buyer"
    AGENT = "agent"
    REVIEWER = "reviewer"


def allow_roles(*roles: Role) -> Callable[[Handler], Handler]:
    """Restrict a view method to `roles`. An undecorated method accepts any signed-in user."""

    def set_allowed_roles(handler: Handler) -> Handler:
        handler.allowed_roles = roles  # type: ignore[attr-defined]
        return handler

    return set_allowed_roles


class HasAllowedRole(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        handler = getattr(view, str(request.method).lower(), None)
        allowed_roles = getattr(handler, "allowed_roles", Role.values)
        return getattr(request.user, "role", None) in allowed_roles
