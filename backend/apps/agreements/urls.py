from apps.agreements import views
from apps.core.viewsets import ResourceRouter

router = ResourceRouter()
router.register("agreements", views.AgreementViewSet, basename="agreement")
router.register("eligible-buyers", views.EligibleBuyerViewSet, basename="eligible-buyer")
urlpatterns = router.urls
