from django.urls import path

from apps.dashboard.views import DashboardView

urlpatterns = [path("dashboard", DashboardView.as_view())]
