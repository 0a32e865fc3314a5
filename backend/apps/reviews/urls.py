from django.urls import path

from apps.core.viewsets import ResourceRouter
from apps.reviews import views

router = ResourceRouter()
router.register("companies/<uuid:pk>/reviews", views.ReviewViewSet, basename="review")
urlpatterns = [
    *router.urls,
    path("companies/<uuid:pk>/profile", views.CompanyProfileView.as_view()),
]
