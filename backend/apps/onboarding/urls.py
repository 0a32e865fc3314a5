from apps.core.viewsets import ResourceRouter
from apps.onboarding import views

router = ResourceRouter()
router.register("companies", views.CompanyViewSet, basename="company")
router.register("companies/<uuid:pk>/agents", views.AgentViewSet, basename="agent")
router.register("dealers", views.DealerViewSet, basename="dealer")
urlpatterns = router.urls
