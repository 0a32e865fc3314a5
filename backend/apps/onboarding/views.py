from http import HTTPStatus
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.accounts.serializers import AddStaffSerializer, StaffSerializer
from apps.companies.models import Business, Company, Dealer, VerificationStatus
from apps.core.permissions import Role, allow_roles
from apps.core.serializers import ReasonSerializer
from apps.core.viewsets import ResourceViewSet
from apps.onboarding import selectors, services
from apps.onboarding.serializers import (
    CompanySerializer,
    CreateCompanySerializer,
    CreateDealerSerializer,
    DealerSerializer,
    UpdateCompanySerializer,
    VerificationQuerySerializer,
    VerificationSerializer,
)


class VerifiableViewSet(ResourceViewSet):
    business_model: type[Business]

    @extend_schema(request=None, responses=VerificationSerializer)
    @action(detail=True, methods=["post"], url_path="verify")
    @allow_roles(Role.REVIEWER)
    def verify_business(self, request: UserRequest, pk: UUID) -> Response:
        return self._set_status(request, pk, VerificationStatus.VERIFIED, reason="")

    @extend_schema(request=ReasonSerializer, responses=VerificationSerializer)
    @action(detail=True, methods=["post"], url_path="reject")
    @allow_roles(Role.REVIEWER)
    def reject_business(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        return self._set_status(request, pk, VerificationStatus.REJECTED, **body)

    @extend_schema(request=ReasonSerializer, responses=VerificationSerializer)
    @action(detail=True, methods=["post"], url_path="suspend")
    @allow_roles(Role.REVIEWER)
    def suspend_business(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(ReasonSerializer)
        return self._set_status(request, pk, VerificationStatus.SUSPENDED, **body)

    def _set_status(
        self, request: UserRequest, business_id: UUID, status: VerificationStatus, reason: str
    ) -> Response:
        business = services.set_verification_status(
            reviewer=request.user,
            model=self.business_model,
            business_id=business_id,
            status=status,
            reason=reason,
        )
        return self.render_record(VerificationSerializer, business)


class CompanyViewSet(VerifiableViewSet):
    business_model = Company

    @extend_schema(parameters=[VerificationQuerySerializer], responses=CompanySerializer(many=True))
    def list(self, request: UserRequest) -> Response:
        filters = self.parse_query(VerificationQuerySerializer)
        companies = selectors.list_companies(user=request.user).filter(**filters)
        return self.render_page(CompanySerializer, companies)

    @extend_schema(request=CreateCompanySerializer, responses={201: CompanySerializer})
    @allow_roles(Role.REVIEWER)
    def create(self, request: UserRequest) -> Response:
        body = self.parse_body(CreateCompanySerializer)
        company = services.create_company(reviewer=request.user, **body)
        return self.render_record(CompanySerializer, company, HTTPStatus.CREATED)

    @extend_schema(responses=CompanySerializer)
    def retrieve(self, request: UserRequest, pk: UUID) -> Response:
        company = get_object_or_404(selectors.list_companies(user=request.user), id=pk)
        return self.render_record(CompanySerializer, company)

    @extend_schema(request=UpdateCompanySerializer, responses=CompanySerializer)
    @allow_roles(Role.AGENT)
    def partial_update(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(UpdateCompanySerializer)
        company = services.update_company(agent=request.user, company_id=pk, **body)
        return self.render_record(CompanySerializer, company)


class AgentViewSet(ResourceViewSet):
    lookup_url_kwarg = "agent_id"

    @extend_schema(responses=StaffSerializer(many=True))
    @allow_roles(Role.REVIEWER)
    def list(self, request: UserRequest, pk: UUID) -> Response:
        return self.render_page(StaffSerializer, get_object_or_404(Company, id=pk).agents.all())

    @extend_schema(request=AddStaffSerializer, responses={201: StaffSerializer})
    @allow_roles(Role.REVIEWER)
    def create(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(AddStaffSerializer)
        agent = services.add_agent(reviewer=request.user, company_id=pk, **body)
        return self.render_record(StaffSerializer, agent, HTTPStatus.CREATED)

    @extend_schema(responses={204: None})
    @allow_roles(Role.REVIEWER)
    def destroy(self, request: UserRequest, pk: UUID, agent_id: UUID) -> Response:
        services.remove_agent(reviewer=request.user, company_id=pk, agent_id=agent_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class DealerViewSet(VerifiableViewSet):
    business_model = Dealer

    @extend_schema(parameters=[VerificationQuerySerializer], responses=DealerSerializer(many=True))
    @allow_roles(Role.AGENT, Role.REVIEWER)
    def list(self, request: UserRequest) -> Response:
        filters = self.parse_query(VerificationQuerySerializer)
        dealers = selectors.list_dealers(staff_user=request.user).filter(**filters)
        return self.render_page(DealerSerializer, dealers)

    @extend_schema(request=CreateDealerSerializer, responses={201: DealerSerializer})
    @allow_roles(Role.AGENT)
    def create(self, request: UserRequest) -> Response:
        body = self.parse_body(CreateDealerSerializer)
        dealer = services.create_dealer(agent=request.user, **body)
        return self.render_record(DealerSerializer, dealer, HTTPStatus.CREATED)
