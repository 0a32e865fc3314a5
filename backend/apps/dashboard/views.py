from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.core.permissions import Role, allow_roles
from apps.core.viewsets import BaseView
from apps.dashboard.selectors import get_dashboard
from apps.dashboard.serializers import DashboardSerializer


class DashboardView(BaseView):
    @extend_schema(responses=DashboardSerializer)
    @allow_roles(Role.BUYER)
    def get(self, request: UserRequest) -> Response:
        dashboard = get_dashboard(buyer=request.user, now=timezone.now())
        return self.render_record(DashboardSerializer, dashboard)
