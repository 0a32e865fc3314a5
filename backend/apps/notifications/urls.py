from apps.core.viewsets import ResourceRouter
from apps.notifications.views import NotificationViewSet

router = ResourceRouter()
router.register("notifications", NotificationViewSet, basename="notification")
urlpatterns = router.urls
