from django.urls import path

from apps.reports import views

urlpatterns = [
    path("reports/portfolio", views.PortfolioView.as_view()),
    path("reports/collections", views.CollectionsExportView.as_view()),
    path("reports/loan-book", views.LoanBookExportView.as_view()),
]
