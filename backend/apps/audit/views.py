from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.audit.selectors import list_audit_events
from apps.audit.serializers import AuditEventSerializer
from apps.core.permissions import Role, allow_roles
from apps.core.viewsets import ResourceViewSet


class AuditEventViewSet(ResourceViewSet):
    @extend_schema(responses=AuditEventSerializer(many=True))
    @allow_roles(Role.AGENT, Role.REVIEWER)
    def list(self, request: UserRequest) -> Response:
        return self.render_page(AuditEventSerializer, list_audit_events(staff_user=request.user))
