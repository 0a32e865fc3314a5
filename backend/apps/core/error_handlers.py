"""Gives every error response the shape `{code, message, fields}`."""

import math
from http import HTTPStatus
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from django.utils.translation import gettext as _
from rest_framework import exceptions

from apps.core.errors import DomainError


def build_error_response(
    status: int, code: str, message: str, fields: dict[str, list[str]] | None = None
) -> JsonResponse:
    return JsonResponse({"code": code, "message": message, "fields": fields or {}}, status=status)


def build_too_large_response() -> JsonResponse:
    message = _("That is too large to send. A photo can be at most 5 MB.")
    return build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> JsonResponse | None:
    match error:
        case DomainError():
            fields = {error.field: [error.message]} if error.field else {}
            return build_error_response(error.status, error.code, error.message, fields)
        case exceptions.ValidationError(detail=dict() as detail):
            return _build_validation_response(detail)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            response = build_error_response(
                HTTPStatus.UNAUTHORIZED, "not_authenticated", _("Please sign in again.")
            )
            response["WWW-Authenticate"] = "Bearer"
            return response
        case exceptions.PermissionDenied():
            message = _("Your account is not allowed to do this.")
            return build_error_response(HTTPStatus.FORBIDDEN, "permission_denied", message)
        case exceptions.Throttled():
            return _build_throttled_response(math.ceil(error.wait))  # type: ignore[attr-defined]
        case exceptions.APIException():
            return _build_unreadable_response(error.status_code, error.default_code)
        case RequestDataTooBig():
            return build_too_large_response()
        case Http404():
            return handle_not_found(context["request"], error)
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_unreadable_response(HTTPStatus.BAD_REQUEST, "bad_request")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = _("We could not find that. It may have been removed.")
    return build_error_response(HTTPStatus.NOT_FOUND, "not_found", message)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    message = _("Something went wrong on our side. Please try again.")
    return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, "server_error", message)


def _build_validation_response(detail: dict[str, Any]) -> JsonResponse:
    fields = {name: [str(message) for message in messages] for name, messages in detail.items()}
    first_message = next(iter(fields.values()))[0]
    return build_error_response(HTTPStatus.BAD_REQUEST, "invalid", first_message, fields)


def _build_unreadable_response(status: int, code: str) -> JsonResponse:
    return build_error_response(status, code, _("We could not read that request."))


def _build_throttled_response(wait_seconds: int) -> JsonResponse:
    message = _("Too many tries. Try again in %(minutes)s min.") % {
        "minutes": math.ceil(wait_seconds / 60)
    }
    response = build_error_response(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message)
    response["Retry-After"] = wait_seconds
    return response
