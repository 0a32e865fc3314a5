from apps.core.viewsets import ResourceRouter
from apps.inspections.views import InspectionViewSet

router = ResourceRouter()
router.register("inspections", InspectionViewSet, basename="inspection")
urlpatterns = router.urls
