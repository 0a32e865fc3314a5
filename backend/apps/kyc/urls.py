from apps.core.viewsets import ResourceRouter
from apps.kyc import views

router = ResourceRouter()
router.register("kyc/documents", views.KycDocumentViewSet, basename="kyc-document")
router.register("kyc/documents", views.KycDecisionViewSet, basename="kyc-decision")
urlpatterns = router.urls
