import logging
import re
from contextvars import ContextVar

current_request_id: ContextVar[str] = ContextVar("request_id", default="-")

SENSITIVE_TEXT = re.compile(
    r"""
      eyJ[\w-]+\.[\w-]+\.[\w-]+                               # JSON Web Token
    | /media/\S+                                              # signed URL
    | (?<![\w.+-])[\w.+-]+@[\w-]+\.[\w.-]+                    # e-mail address
    | (?<![\w-])(?:\+?256|0)?[ ]?7\d\d(?:[ -]?\d{3}){2}(?![\w-])  # phone number
    | \b(?=[A-Z]*\d)[A-Z]{1,2}[A-Z0-9]{7,18}\b                # document number
    | DETAIL:.*                                               # row values in a PostgreSQL error
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    """Adds the request id, and removes personal data from the message and the traceback."""

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        return SENSITIVE_TEXT.sub("[redacted]", super().format(record))
