from django.urls import path

from apps.quotes.views import QuoteView

urlpatterns = [path("quotes", QuoteView.as_view())]
