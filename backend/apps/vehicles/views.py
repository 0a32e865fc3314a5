from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.core.permissions import Role, allow_roles
from apps.core.viewsets import BaseView, ResourceViewSet
from apps.vehicles import photos, selectors, services
from apps.vehicles.serializers import (
    FinancingTermsSerializer,
    ListingQuerySerializer,
    ListingSerializer,
    SaveVehicleSerializer,
    UploadPhotoSerializer,
    VehicleCardSerializer,
    VehicleDetailSerializer,
    VehiclePhotoSerializer,
    VehicleQuerySerializer,
)


class VehicleViewSet(ResourceViewSet):
    @extend_schema(parameters=[VehicleQuerySerializer], responses=VehicleCardSerializer(many=True))
    def list(self, request: UserRequest) -> Response:
        vehicles = selectors.list_vehicle_cards(**self.parse_query(VehicleQuerySerializer))
        return self.render_page(VehicleCardSerializer, vehicles)

    @extend_schema(responses=VehicleDetailSerializer)
    def retrieve(self, request: UserRequest, pk: UUID) -> Response:
        vehicle = selectors.get_vehicle(user=request.user, vehicle_id=pk)
        return self.render_record(VehicleDetailSerializer, vehicle)

    @extend_schema(request=SaveVehicleSerializer, responses={201: VehicleDetailSerializer})
    @allow_roles(Role.AGENT)
    def create(self, request: UserRequest) -> Response:
        body = self.parse_body(SaveVehicleSerializer)
        vehicle = services.create_vehicle(agent=request.user, **body)
        return self.render_record(VehicleDetailSerializer, vehicle, HTTPStatus.CREATED)

    @extend_schema(request=SaveVehicleSerializer, responses=VehicleDetailSerializer)
    @allow_roles(Role.AGENT)
    def partial_update(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(SaveVehicleSerializer)
        vehicle = services.update_vehicle(agent=request.user, vehicle_id=pk, **body)
        return self.render_record(VehicleDetailSerializer, vehicle)

    @extend_schema(responses={204: None})
    @allow_roles(Role.AGENT)
    def destroy(self, request: UserRequest, pk: UUID) -> Response:
        services.delete_vehicle(agent=request.user, vehicle_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class VehiclePhotoViewSet(ResourceViewSet):
    lookup_url_kwarg = "photo_id"
    parser_classes = (MultiPartParser,)

    @extend_schema(request=UploadPhotoSerializer, responses={201: VehiclePhotoSerializer})
    @allow_roles(Role.AGENT)
    def create(self, request: UserRequest, pk: UUID) -> Response:
        image = self.parse_body(UploadPhotoSerializer)["photo"]
        photo = photos.add_photo(agent=request.user, vehicle_id=pk, image=image)
        return self.render_record(VehiclePhotoSerializer, photo, HTTPStatus.CREATED)

    @extend_schema(responses={204: None})
    @allow_roles(Role.AGENT)
    def destroy(self, request: UserRequest, pk: UUID, photo_id: UUID) -> Response:
        photos.remove_photo(agent=request.user, vehicle_id=pk, photo_id=photo_id)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="cover")
    @allow_roles(Role.AGENT)
    def set_cover(self, request: UserRequest, pk: UUID, photo_id: UUID) -> Response:
        photos.set_cover_photo(agent=request.user, vehicle_id=pk, photo_id=photo_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class ListingViewSet(ResourceViewSet):
    @extend_schema(parameters=[ListingQuerySerializer], responses=ListingSerializer(many=True))
    @allow_roles(Role.AGENT)
    def list(self, request: UserRequest) -> Response:
        """The company's vehicles, including those that buyers cannot see."""
        query = self.parse_query(ListingQuerySerializer)
        vehicles = selectors.list_company_vehicles(agent=request.user, **query)
        return self.render_page(ListingSerializer, vehicles)


class FinancingTermsView(BaseView):
    @extend_schema(request=FinancingTermsSerializer, responses=FinancingTermsSerializer)
    @allow_roles(Role.AGENT)
    def put(self, request: UserRequest, pk: UUID) -> Response:
        body = self.parse_body(FinancingTermsSerializer)
        terms = services.publish_financing_terms(agent=request.user, company_id=pk, **body)
        return self.render_record(FinancingTermsSerializer, terms)
