from django.urls import path

from config import urls as production
from dev import views

urlpatterns = [
    *production.urlpatterns,
    path("dev", views.render_dev_page),
    path("dev/outbox", views.OutboxView.as_view()),
    path("dev/charges/<uuid:payment_id>/result", views.ChargeResultView.as_view()),
    path("dev/jobs/<str:name>", views.JobView.as_view()),
]

handler400 = production.handler400
handler404 = production.handler404
handler500 = production.handler500
