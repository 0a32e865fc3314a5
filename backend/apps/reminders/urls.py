from apps.core.viewsets import ResourceRouter
from apps.reminders.views import ReminderViewSet

router = ResourceRouter()
router.register("reminders", ReminderViewSet, basename="reminder")
urlpatterns = router.urls
