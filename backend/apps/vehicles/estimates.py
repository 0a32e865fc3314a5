import math
from fractions import Fraction

from apps.quotes.schedule import MAX_PRINCIPAL_UGX, MIN_PRINCIPAL_UGX, calculate_regular_instalment
from apps.vehicles.models import FinancingTerms


def calculate_min_deposit(price_ugx: int, terms: FinancingTerms) -> int:
    return math.ceil(price_ugx * Fraction(terms.min_deposit_pct) / 100)


def estimate_instalment(price_ugx: int, terms: FinancingTerms | None) -> int | None:
    """Return the instalment with the smallest deposit and longest term, if that loan is allowed."""
    if terms is None:
        return None
    principal_ugx = price_ugx - calculate_min_deposit(price_ugx, terms)
    if not MIN_PRINCIPAL_UGX <= principal_ugx <= MAX_PRINCIPAL_UGX:
        return None
    return calculate_regular_instalment(
        principal_ugx=principal_ugx,
        annual_rate_pct=terms.annual_rate_pct,
        term_months=terms.max_term_months,
    )
