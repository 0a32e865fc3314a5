from typing import Any

from django.db.models import QuerySet
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.serializers import Serializer
from rest_framework.views import APIView
from rest_framework.viewsets import ViewSetMixin

from apps.core.pagination import KeysetPagination


class BaseView(APIView):
    def parse_body(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        serializer = serializer_class(
            data=self.request.data, partial=self.request.method == "PATCH"
        )
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def parse_query(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        """Validate the query string. An empty parameter counts as an absent one."""
        parameters = {name: value for name, value in self.request.query_params.items() if value}
        serializer = serializer_class(data=parameters)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def render_record(
        self, serializer_class: type[Serializer], record: object, status: int = 200
    ) -> Response:
        return Response(serializer_class(record, context={"request": self.request}).data, status)

    def render_page(self, serializer_class: type[Serializer], queryset: QuerySet) -> Response:
        paginator = KeysetPagination()
        page = paginator.paginate_queryset(queryset, self.request)
        serializer = serializer_class(page, many=True, context={"request": self.request})
        return paginator.get_paginated_response(serializer.data)


class PublicView(BaseView):
    authentication_classes = ()
    permission_classes = ()


class ResourceViewSet(ViewSetMixin, BaseView):
    lookup_value_converter = "uuid"
    # drf-spectacular reads this to document list responses.
    pagination_class = KeysetPagination


class ResourceRouter(SimpleRouter):
    def __init__(self) -> None:
        super().__init__(trailing_slash=False, use_regex_path=False)
