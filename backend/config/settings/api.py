from datetime import timedelta

from config.environment import env, read_secret

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [
        "rest_framework.permissions.IsAuthenticated",
        "apps.core.permissions.HasAllowedRole",
    ],
    "DEFAULT_THROTTLE_CLASSES": ["apps.core.throttles.WriteThrottle"],
    "DEFAULT_PARSER_CLASSES": ["apps.core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "apps.core.negotiation.FixedRendererNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "apps.core.error_handlers.handle_api_exception",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=1),
    # ASCII output can also encode a lone surrogate echoed in a validation message.
    "UNICODE_JSON": False,
}

# Scope: (request count, window in seconds).
RATE_LIMITS = {
    "code_request": (60, 3600),
    "code_check": (300, 3600),
    "write": (120, 60),
}

SIMPLE_JWT = {
    "SIGNING_KEY": read_secret("JWT_SIGNING_KEY"),
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Yange API",
    "DESCRIPTION": "Vehicle financing and repayment in Uganda. Amounts are whole shillings.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "SCHEMA_PATH_PREFIX": "/",
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "apps.core.schema.add_error_responses",
    ],
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "AgreementStatus": "apps.agreements.models.AgreementStatus",
        "AuditAction": "apps.audit.models.AuditAction",
        "ConsultationStatus": "apps.consultations.models.ConsultationStatus",
        "ContactChannel": "apps.consultations.models.ContactChannel",
        "DevicePlatform": "apps.gateways.push.DevicePlatform",
        "DocumentStatus": "apps.kyc.models.DocumentStatus",
        "DocumentType": "apps.kyc.models.DocumentType",
        "ExceptionKind": "apps.payments.models.ExceptionKind",
        "FinancingStep": "apps.dashboard.selectors.FinancingStep",
        "HealthStatus": "apps.core.health.HealthStatus",
        "InspectionStatus": "apps.inspections.models.InspectionStatus",
        "InstalmentStatus": "apps.agreements.models.InstalmentStatus",
        "KycStatus": "apps.accounts.models.KycStatus",
        "NotificationKind": "apps.notifications.models.NotificationKind",
        "OfferStatus": "apps.consultations.models.OfferStatus",
        "PaymentMethod": "apps.payments.models.PaymentMethod",
        "PaymentStatus": "apps.payments.models.PaymentStatus",
        "Role": "apps.core.permissions.Role",
        "VehicleStatus": "apps.vehicles.models.VehicleStatus",
        "VehicleType": "apps.vehicles.models.VehicleType",
        "VerificationStatus": "apps.companies.models.VerificationStatus",
    },
}
