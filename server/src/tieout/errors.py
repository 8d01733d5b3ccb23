"""Refusals. Each carries the HTTP status, a stable code and a message that is shown to the user."""


class TieoutError(Exception):
    status_code: int
    code: str

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        if code is not None:
            self.code = code


class UnauthenticatedError(TieoutError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(TieoutError):
    status_code = 403
    code = "forbidden"


class NotFoundError(TieoutError):
    """The record does not exist or belongs to a company that the caller cannot access."""

    status_code = 404
    code = "not_found"


class StaleVersionError(TieoutError):
    status_code = 409
    code = "stale_version"


class TooLargeError(TieoutError):
    status_code = 413
    code = "too_large"


class RuleViolationError(TieoutError):
    status_code = 422
    code = "rule_violation"
