from http import HTTPStatus
from typing import cast

import psycopg
from django.db import IntegrityError


def get_violated_constraint(error: IntegrityError) -> str | None:
    return cast(psycopg.Error, error.__cause__).diag.constraint_name


class DomainError(Exception):
    """A refused request. `message` is shown to the user, beside `field` when that is set."""

    status = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.field = field


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN


class ConflictError(DomainError):
    """The request is valid, but the record's current state does not allow it."""

    status = HTTPStatus.CONFLICT


class UnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
