"""Outside services, each named by dotted path. One with no base URL is not offered."""

from config.environment import env, read_required

vars().update(env.email_url_config(read_required("EMAIL_URL")))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = read_required("DEFAULT_FROM_EMAIL")

PAYMENT_PROVIDERS: dict[str, str] = {}
SMS_SENDER: str | None = None
PUSH_SENDER: str | None = None
MTN: dict[str, str] = {}
AIRTEL: dict[str, str] = {}
KANNEL: dict[str, str] = {}
GORUSH: dict[str, str] = {}

if env.str("MTN_BASE_URL", default=""):
    PAYMENT_PROVIDERS["mtn"] = "apps.gateways.mtn.MtnProvider"
    MTN = {
        "base_url": read_required("MTN_BASE_URL"),
        "subscription_key": read_required("MTN_SUBSCRIPTION_KEY"),
        "api_user": read_required("MTN_API_USER"),
        "api_key": read_required("MTN_API_KEY"),
        "target_environment": env.str("MTN_TARGET_ENVIRONMENT", default="mtnuganda"),
        "currency": env.str("MTN_CURRENCY", default="UGX"),
    }

if env.str("AIRTEL_BASE_URL", default=""):
    PAYMENT_PROVIDERS["airtel"] = "apps.gateways.airtel.AirtelProvider"
    AIRTEL = {
        "base_url": read_required("AIRTEL_BASE_URL"),
        "client_id": read_required("AIRTEL_CLIENT_ID"),
        "client_secret": read_required("AIRTEL_CLIENT_SECRET"),
        "api_version": env.str("AIRTEL_API_VERSION", default="v1"),
        "public_key": env.str("AIRTEL_PUBLIC_KEY", default=""),
    }

if env.str("KANNEL_BASE_URL", default=""):
    SMS_SENDER = "apps.gateways.kannel.KannelSender"
    KANNEL = {
        "base_url": read_required("KANNEL_BASE_URL"),
        "username": read_required("KANNEL_USERNAME"),
        "password": read_required("KANNEL_PASSWORD"),
        "sender_id": env.str("KANNEL_SENDER_ID", default="Yange"),
    }

if env.str("GORUSH_BASE_URL", default=""):
    PUSH_SENDER = "apps.gateways.gorush.GorushSender"
    GORUSH = {
        "base_url": read_required("GORUSH_BASE_URL"),
        "token": env.str("GORUSH_TOKEN", default=""),
        "ios_topic": env.str("GORUSH_IOS_TOPIC", default="ug.yange.app"),
    }
