from apps.consultations import views
from apps.core.viewsets import ResourceRouter

router = ResourceRouter()
router.register("consultations", views.ConsultationViewSet, basename="consultation")
router.register("consultations/<uuid:pk>/offers", views.OfferViewSet, basename="offer")
urlpatterns = router.urls
