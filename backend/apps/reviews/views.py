from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.core.permissions import Role, allow_roles
from apps.core.viewsets import BaseView, ResourceViewSet
from apps.reviews import selectors, services
from apps.reviews.serializers import CompanyProfileSerializer, ReviewSerializer


class CompanyProfileView(BaseView):
    @extend_schema(responses=CompanyProfileSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        profile = selectors.get_company_profile(user=request.user, company_id=pk)
        return self.render_record(CompanyProfileSerializer, profile)


class ReviewViewSet(ResourceViewSet):
    @extend_schema(responses=ReviewSerializer(many=True))
    def list(self, request: UserRequest, pk: UUID) -> Response:
        company = selectors.get_public_company(user=request.user, company_id=pk)
        return self.render_page(ReviewSerializer, company.reviews.select_related("user"))

    @extend_schema(
        request=ReviewSerializer, responses={201: ReviewSerializer, 200: ReviewSerializer}
    )
    @allow_roles(Role.BUYER)
    def create(self, request: UserRequest, pk: UUID) -> Response:
        """A buyer's second review of a company edits the first."""
        body = self.parse_body(ReviewSerializer)
        review, is_new = services.save_review(buyer=request.user, company_id=pk, **body)
        status = HTTPStatus.CREATED if is_new else HTTPStatus.OK
        return self.render_record(ReviewSerializer, review, status)
