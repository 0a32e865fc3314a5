from apps.audit.views import AuditEventViewSet
from apps.core.viewsets import ResourceRouter

router = ResourceRouter()
router.register("audit-events", AuditEventViewSet, basename="audit-event")
urlpatterns = router.urls
