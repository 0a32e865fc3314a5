from django.urls import path

from apps.privacy import views

urlpatterns = [
    path("me/export", views.PersonalDataView.as_view()),
    path("me/deletion-request", views.DeletionRequestView.as_view()),
]
