from django.urls import include, path

urlpatterns = [
    path("", include("apps.accounts.urls")),
    path("", include("apps.dashboard.urls")),
    path("", include("apps.vehicles.urls")),
    path("", include("apps.core.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.agreements.urls")),
    path("", include("apps.payments.urls")),
    path("", include("apps.quotes.urls")),
    path("", include("apps.consultations.urls")),
    path("", include("apps.inspections.urls")),
    path("", include("apps.reminders.urls")),
    path("", include("apps.reviews.urls")),
    path("", include("apps.kyc.urls")),
    path("", include("apps.onboarding.urls")),
    path("", include("apps.reports.urls")),
    path("", include("apps.audit.urls")),
    path("", include("apps.privacy.urls")),
]

handler400 = "apps.core.error_handlers.handle_bad_request"
handler404 = "apps.core.error_handlers.handle_not_found"
handler500 = "apps.core.error_handlers.handle_server_error"
