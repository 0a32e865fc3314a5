from django.urls import path

from apps.accounts import views

urlpatterns = [
    path("me", views.AccountView.as_view()),
    path("me/contact", views.ContactView.as_view()),
    path("me/contact/code", views.ContactCodeView.as_view()),
    path("me/privacy-consent", views.PrivacyConsentView.as_view()),
    path("me/sessions", views.SessionsView.as_view()),
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("devices", views.DeviceView.as_view()),
]
