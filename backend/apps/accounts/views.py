from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts import codes, services, sessions
from apps.accounts.authentication import UserRequest
from apps.accounts.serializers import (
    AccessTokenSerializer,
    AccountSerializer,
    CredentialsSerializer,
    DeviceSerializer,
    RefreshTokenSerializer,
    SendCodeSerializer,
    SentCodeSerializer,
    UpdateAccountSerializer,
    VerifyCodeSerializer,
)
from apps.core.throttles import CodeCheckThrottle, CodeRequestThrottle
from apps.core.viewsets import BaseView, PublicView


class SignInCodeView(PublicView):
    throttle_classes = (CodeRequestThrottle,)

    @extend_schema(request=SendCodeSerializer, responses=SentCodeSerializer)
    def post(self, request: Request) -> Response:
        body = self.parse_body(SendCodeSerializer)
        codes.send_code(contact=body["contact"], purpose=codes.SIGN_IN_PURPOSE)
        return self.render_record(SentCodeSerializer, body)


class SignInView(PublicView):
    throttle_classes = (CodeCheckThrottle,)

    @extend_schema(request=VerifyCodeSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        body = self.parse_body(VerifyCodeSerializer)
        credentials = services.sign_in(language=request.LANGUAGE_CODE, **body)
        return self.render_record(CredentialsSerializer, credentials)


class RefreshView(PublicView):
    # Mobile networks put many users behind one address, and a signed token cannot be guessed.
    throttle_classes = ()

    @extend_schema(request=RefreshTokenSerializer, responses=AccessTokenSerializer)
    def post(self, request: Request) -> Response:
        access = sessions.refresh_access_token(**self.parse_body(RefreshTokenSerializer))
        return self.render_record(AccessTokenSerializer, {"access": access})


class SignOutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.end_session(**self.parse_body(RefreshTokenSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class SessionsView(BaseView):
    @extend_schema(responses={204: None})
    def delete(self, request: UserRequest) -> Response:
        """Sign out on every device."""
        sessions.end_all_sessions(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)


class AccountView(BaseView):
    @extend_schema(responses=AccountSerializer)
    def get(self, request: UserRequest) -> Response:
        return self.render_record(AccountSerializer, request.user)

    @extend_schema(request=UpdateAccountSerializer, responses=AccountSerializer)
    def patch(self, request: UserRequest) -> Response:
        request.user.save_changes(**self.parse_body(UpdateAccountSerializer))
        return self.render_record(AccountSerializer, request.user)


class ContactCodeView(BaseView):
    throttle_classes = (CodeRequestThrottle,)

    @extend_schema(request=SendCodeSerializer, responses=SentCodeSerializer)
    def post(self, request: UserRequest) -> Response:
        body = self.parse_body(SendCodeSerializer)
        services.request_contact_change(user=request.user, **body)
        return self.render_record(SentCodeSerializer, body)


class ContactView(BaseView):
    @extend_schema(request=VerifyCodeSerializer, responses=AccountSerializer)
    def post(self, request: UserRequest) -> Response:
        services.change_contact(user=request.user, **self.parse_body(VerifyCodeSerializer))
        return self.render_record(AccountSerializer, request.user)


class PrivacyConsentView(BaseView):
    @extend_schema(request=None, responses=AccountSerializer)
    def post(self, request: UserRequest) -> Response:
        services.record_privacy_consent(user=request.user)
        return self.render_record(AccountSerializer, request.user)


class DeviceView(BaseView):
    @extend_schema(request=DeviceSerializer, responses={201: DeviceSerializer})
    def post(self, request: UserRequest) -> Response:
        device = services.register_device(
            user=request.user,
            session_id=request.auth[sessions.SESSION_CLAIM],
            **self.parse_body(DeviceSerializer),
        )
        return self.render_record(DeviceSerializer, device, HTTPStatus.CREATED)
