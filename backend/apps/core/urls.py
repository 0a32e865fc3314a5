from django.urls import path

from apps.core import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("ping", views.PingView.as_view()),
    path("support", views.SupportContactsView.as_view()),
    path("media/<path:key>", views.MediaView.as_view()),
]
