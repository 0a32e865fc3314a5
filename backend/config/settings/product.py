from decimal import Decimal

from config.environment import env, read_required

# Both limits come from secondary sources; the operator confirms them.
MAX_ANNUAL_RATE_PCT = Decimal(env.str("MAX_ANNUAL_RATE_PCT", default="33.6"))
MOBILE_MONEY_MAX_UGX: int = env.int("MOBILE_MONEY_MAX_UGX", default=5_000_000)

SUPPORT_EMAIL = read_required("SUPPORT_EMAIL")
SUPPORT_WHATSAPP = read_required("SUPPORT_WHATSAPP")
