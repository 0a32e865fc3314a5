from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.core.viewsets import BaseView
from apps.privacy import deletion_requests
from apps.privacy.selectors import collect_personal_data
from apps.privacy.serializers import DeletionStatusSerializer, PersonalDataSerializer


class PersonalDataView(BaseView):
    @extend_schema(responses=PersonalDataSerializer)
    def get(self, request: UserRequest) -> Response:
        return self.render_record(PersonalDataSerializer, collect_personal_data(user=request.user))


class DeletionRequestView(BaseView):
    @extend_schema(responses=DeletionStatusSerializer)
    def get(self, request: UserRequest) -> Response:
        deletion = deletion_requests.get_deletion_request(user=request.user)
        return self.render_record(DeletionStatusSerializer, deletion)

    @extend_schema(request=None, responses={201: DeletionStatusSerializer})
    def post(self, request: UserRequest) -> Response:
        deletion = deletion_requests.request_deletion(user=request.user)
        return self.render_record(DeletionStatusSerializer, deletion, HTTPStatus.CREATED)

    @extend_schema(responses={204: None})
    def delete(self, request: UserRequest) -> Response:
        deletion_requests.withdraw_deletion_request(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)
