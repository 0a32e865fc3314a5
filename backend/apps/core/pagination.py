from typing import Any

from django.core import signing
from django.db.models import Q
from django.utils.translation import gettext as _
from rest_framework.fields import get_attribute
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from apps.core.errors import DomainError

PAGE_SIZE = 20
DEFAULT_ORDERING = "-created_at"


class KeysetPagination(BasePagination):
    """Pages by the queryset's single ordering column, then by id.

    DRF's `CursorPagination` resolves equal values with an offset, which repeats or skips rows
    when they change between requests.
    """

    next_url: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        ordering = str(next(iter(queryset.query.order_by), DEFAULT_ORDERING))
        column = ordering.removeprefix("-")
        is_descending = ordering.startswith("-")

        queryset = queryset.order_by(ordering, "-id" if is_descending else "id")
        if cursor := request.query_params.get("cursor"):
            value, row_id = _decode_cursor(ordering, cursor)
            lookup = "lt" if is_descending else "gt"
            # The inclusive bound is what PostgreSQL uses as the start of the index scan.
            queryset = queryset.filter(
                Q(**{f"{column}__{lookup}e": value}),
                Q(**{f"{column}__{lookup}": value}) | Q(**{f"id__{lookup}": row_id}),
            )

        rows = list(queryset[: PAGE_SIZE + 1])
        page = rows[:PAGE_SIZE]
        if len(rows) > PAGE_SIZE:
            position = [get_attribute(page[-1], [name]) for name in (column, "id")]
            self.next_url = replace_query_param(
                request.build_absolute_uri(), "cursor", encode_cursor(ordering, *position)
            )
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]


def encode_cursor(ordering: str, value: object, row_id: object) -> str:
    """Return the cursor of the page after the row with `row_id` and the ordering `value`."""
    return _build_signer(ordering).sign_object([str(value), str(row_id)])


def _build_signer(ordering: str) -> signing.Signer:
    return signing.Signer(salt=f"cursor:{ordering}", sep=".")


def _decode_cursor(ordering: str, cursor: str) -> list[str]:
    try:
        position: list[str] = _build_signer(ordering).unsign_object(cursor)
    except signing.BadSignature:
        raise DomainError("invalid_cursor", _("This list has changed. Refresh it.")) from None
    return position
