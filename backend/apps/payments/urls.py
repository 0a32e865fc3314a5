from django.urls import path

from apps.core.viewsets import ResourceRouter
from apps.payments import views

router = ResourceRouter()
router.register("payments", views.PaymentViewSet, basename="payment")
router.register("payment-exceptions", views.PaymentExceptionViewSet, basename="payment-exception")
router.register("agreements", views.AgreementPaymentsViewSet, basename="agreement-payments")
urlpatterns = [
    *router.urls,
    path("cash-receipts", views.CashReceiptView.as_view()),
    path("providers/<str:name>/callback", views.ProviderCallbackView.as_view()),
]
