"""The expected answer of every operation to each kind of caller.

Each request names the records of `buyer` and of the company of `agent`.
"""

from typing import NamedTuple

# The request passed authentication, role and ownership checks. It may still conflict with state.
OK = "ok"


class Access(NamedTuple):
    anonymous: str | int
    buyer: str | int
    other_buyer: str | int
    agent: str | int
    other_agent: str | int
    removed_agent: str | int
    reviewer: str | int


PUBLIC = Access(OK, OK, OK, OK, OK, OK, OK)
SIGNED_IN = Access(401, OK, OK, OK, OK, OK, OK)
ANY_BUYER = Access(401, OK, OK, 403, 403, OK, 403)
ANY_APPROVED_BUYER = Access(401, OK, OK, 403, 403, 403, 403)
ANY_AGENT = Access(401, 403, 403, OK, OK, 403, 403)
ANY_BUYER_OR_AGENT = Access(401, OK, OK, OK, OK, OK, 403)
ANY_STAFF = Access(401, 403, 403, OK, OK, 403, OK)
REVIEWER = Access(401, 403, 403, 403, 403, 403, OK)
OWN_BUYER = Access(401, OK, 404, 403, 403, 404, 403)
OWN_AGENT = Access(401, 403, 403, OK, 404, 403, 403)
OWN_PARTIES = Access(401, OK, 404, OK, 404, 404, 403)

MATRIX = {
    "GET /agreements": ANY_BUYER_OR_AGENT,
    "POST /agreements": OWN_AGENT,
    "GET /agreements/{id}": OWN_PARTIES,
    "POST /agreements/{id}/cancel": OWN_AGENT,
    "POST /agreements/{id}/default": OWN_AGENT,
    "POST /agreements/{id}/handover": OWN_AGENT,
    "GET /agreements/{id}/payment-options": OWN_PARTIES,
    "GET /agreements/{id}/statement": OWN_PARTIES,
    "GET /audit-events": ANY_STAFF,
    "POST /auth/code": PUBLIC,
    # These three need a refresh token, a code or a signature, which no role replaces.
    "POST /auth/refresh": Access(401, 401, 401, 401, 401, 401, 401),
    "POST /auth/verify": Access(400, 400, 400, 400, 400, 400, 400),
    "GET /media/{key}": Access(403, 403, 403, 403, 403, 403, 403),
    "POST /auth/sign-out": PUBLIC,
    "POST /cash-receipts": OWN_AGENT,
    "GET /companies": SIGNED_IN,
    "POST /companies": REVIEWER,
    "GET /companies/{id}": SIGNED_IN._replace(other_agent=404),
    "PATCH /companies/{id}": OWN_AGENT,
    "GET /companies/{id}/agents": REVIEWER,
    "POST /companies/{id}/agents": REVIEWER,
    "DELETE /companies/{id}/agents/{agent_id}": REVIEWER,
    "PUT /companies/{id}/financing-terms": OWN_AGENT,
    "GET /companies/{id}/profile": SIGNED_IN,
    "POST /companies/{id}/reject": REVIEWER,
    "GET /companies/{id}/reviews": SIGNED_IN,
    "POST /companies/{id}/reviews": ANY_APPROVED_BUYER._replace(other_buyer=403),
    "POST /companies/{id}/suspend": REVIEWER,
    "POST /companies/{id}/verify": REVIEWER,
    "GET /consultations": ANY_BUYER_OR_AGENT,
    "POST /consultations": ANY_APPROVED_BUYER,
    "GET /consultations/{id}": OWN_PARTIES,
    "POST /consultations/{id}/close": OWN_PARTIES,
    "POST /consultations/{id}/decline": OWN_AGENT,
    "POST /consultations/{id}/messages": OWN_PARTIES,
    "POST /consultations/{id}/offers": OWN_AGENT,
    "POST /consultations/{id}/offers/{offer_id}/accept": OWN_BUYER,
    "POST /consultations/{id}/offers/{offer_id}/decline": OWN_BUYER,
    "GET /dashboard": ANY_BUYER,
    "GET /dealers": ANY_STAFF,
    "POST /dealers": ANY_AGENT,
    "POST /dealers/{id}/reject": REVIEWER,
    "POST /dealers/{id}/suspend": REVIEWER,
    "POST /dealers/{id}/verify": REVIEWER,
    "POST /devices": SIGNED_IN,
    "GET /eligible-buyers": ANY_AGENT,
    "GET /health": PUBLIC,
    "GET /inspections": ANY_BUYER_OR_AGENT,
    "POST /inspections": ANY_APPROVED_BUYER,
    "GET /inspections/{id}": OWN_PARTIES,
    "POST /inspections/{id}/cancel": OWN_PARTIES,
    "POST /inspections/{id}/complete": OWN_AGENT,
    "POST /inspections/{id}/confirm": OWN_PARTIES,
    "POST /inspections/{id}/reschedule": OWN_AGENT,
    "GET /kyc/documents": ANY_BUYER._replace(reviewer=OK),
    "POST /kyc/documents": ANY_BUYER,
    "GET /kyc/documents/{id}": Access(401, OK, 404, 404, 404, 404, OK),
    "POST /kyc/documents/{id}/approve": REVIEWER,
    "POST /kyc/documents/{id}/reject": REVIEWER,
    "GET /listings": ANY_AGENT,
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "POST /me/contact": Access(401, 400, 400, 400, 400, 400, 400),
    "POST /me/contact/code": SIGNED_IN,
    "GET /me/deletion-request": SIGNED_IN,
    "POST /me/deletion-request": SIGNED_IN,
    "DELETE /me/deletion-request": SIGNED_IN,
    "GET /me/export": SIGNED_IN,
    "POST /me/privacy-consent": SIGNED_IN,
    "DELETE /me/sessions": SIGNED_IN,
    "GET /notifications": SIGNED_IN,
    "POST /notifications/{id}/read": Access(401, OK, 404, 404, 404, 404, 404),
    "POST /notifications/read-all": SIGNED_IN,
    "GET /notifications/unread-count": SIGNED_IN,
    "GET /payment-exceptions": ANY_AGENT,
    "POST /payment-exceptions/{id}/close": OWN_AGENT,
    "GET /payments": ANY_BUYER_OR_AGENT,
    "POST /payments": OWN_BUYER,
    "GET /payments/{id}": OWN_PARTIES,
    "POST /payments/{id}/cancel": OWN_BUYER,
    "GET /payments/{id}/receipt": OWN_PARTIES,
    "POST /payments/{id}/reverse": OWN_AGENT,
    "GET /ping": PUBLIC,
    "POST /providers/{name}/callback": PUBLIC,
    "PUT /providers/{name}/callback": PUBLIC,
    "GET /quotes": SIGNED_IN,
    "GET /reminders": ANY_BUYER,
    "POST /reminders": OWN_BUYER,
    "PATCH /reminders/{id}": OWN_BUYER,
    "DELETE /reminders/{id}": OWN_BUYER,
    "GET /reports/collections": ANY_AGENT,
    "GET /reports/loan-book": ANY_AGENT,
    "GET /reports/portfolio": ANY_AGENT,
    "GET /support": PUBLIC,
    "GET /vehicles": SIGNED_IN,
    "POST /vehicles": OWN_AGENT,
    "GET /vehicles/{id}": SIGNED_IN,
    "PATCH /vehicles/{id}": OWN_AGENT,
    "DELETE /vehicles/{id}": OWN_AGENT,
    "POST /vehicles/{id}/photos": OWN_AGENT,
    "DELETE /vehicles/{id}/photos/{photo_id}": OWN_AGENT,
    "POST /vehicles/{id}/photos/{photo_id}/cover": OWN_AGENT,
}
