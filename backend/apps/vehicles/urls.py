from django.urls import path

from apps.core.viewsets import ResourceRouter
from apps.vehicles import views

router = ResourceRouter()
router.register("vehicles", views.VehicleViewSet, basename="vehicle")
router.register("vehicles/<uuid:pk>/photos", views.VehiclePhotoViewSet, basename="vehicle-photo")
router.register("listings", views.ListingViewSet, basename="listing")
urlpatterns = [
    *router.urls,
    path("companies/<uuid:pk>/financing-terms", views.FinancingTermsView.as_view()),
]
