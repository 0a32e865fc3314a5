from http import HTTPStatus

from django.conf import settings
from django.http import Http404, HttpResponse
from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core import media
from apps.core.errors import ForbiddenError
from apps.core.health import HealthStatus, check_health
from apps.core.serializers import HealthSerializer, MediaQuerySerializer, SupportContactsSerializer
from apps.core.viewsets import PublicView


class HealthView(PublicView):
    @extend_schema(responses={200: HealthSerializer, 503: HealthSerializer})
    def get(self, request: Request) -> Response:
        health = check_health(now=timezone.now())
        is_unavailable = health.status == HealthStatus.UNAVAILABLE
        status = HTTPStatus.SERVICE_UNAVAILABLE if is_unavailable else HTTPStatus.OK
        return self.render_record(HealthSerializer, health, status)


class PingView(PublicView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """The app's reachability probe."""
        return Response(status=HTTPStatus.NO_CONTENT)


class SupportContactsView(PublicView):
    @extend_schema(responses=SupportContactsSerializer)
    def get(self, request: Request) -> Response:
        contacts = {"email": settings.SUPPORT_EMAIL, "whatsapp": settings.SUPPORT_WHATSAPP}
        return self.render_record(SupportContactsSerializer, contacts)


class MediaView(PublicView):
    @extend_schema(parameters=[MediaQuerySerializer], responses={(200, "image/*"): bytes})
    def get(self, request: Request, key: str) -> HttpResponse:
        if not media.is_signature_valid(key=key, **self.parse_query(MediaQuerySerializer)):
            raise ForbiddenError("invalid_signature", _("This link has expired."))
        try:
            content = media.read_media(key)
        except FileNotFoundError:
            raise Http404 from None
        cache_control = "no-store" if media.is_encrypted(key) else "private, max-age=31536000"
        return HttpResponse(
            content,
            content_type="image/webp" if key.endswith(".webp") else "image/jpeg",
            headers={"Cache-Control": cache_control},
        )
