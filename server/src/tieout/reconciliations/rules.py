"""The sign-off rules, as pure functions."""

from collections.abc import Collection
from decimal import Decimal
from enum import StrEnum

from tieout.auth.models import Role
from tieout.errors import RuleViolationError

MIN_RETURN_REASON_LENGTH = 5


class ReconciliationStatus(StrEnum):
    NOT_STARTED = "not_started"
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    RETURNED = "returned"
    APPROVED = "approved"


class ReconciliationAction(StrEnum):
    # Covers the supporting balance, notes, evidence and reconciling items.
    EDIT = "edit"
    SUBMIT = "submit"
    APPROVE = "approve"
    RETURN = "return"


FROZEN_STATUSES = (ReconciliationStatus.SUBMITTED, ReconciliationStatus.APPROVED)

ROLE_BY_ACTION = {
    ReconciliationAction.EDIT: Role.MAKER,
    ReconciliationAction.SUBMIT: Role.MAKER,
    ReconciliationAction.APPROVE: Role.CHECKER,
    ReconciliationAction.RETURN: Role.CHECKER,
}

_BALANCE_REQUIRED_MESSAGE = "Enter the supporting balance before you submit."


def calculate_difference(ledger_balance: Decimal, supporting_balance: Decimal | None) -> Decimal | None:
    return None if supporting_balance is None else ledger_balance - supporting_balance


def find_violation(
    action: ReconciliationAction, status: ReconciliationStatus, is_contributor: bool
) -> RuleViolationError | None:
    """Return why `status` or authorship forbids `action` to a user who has the action's role."""
    if status is ReconciliationStatus.APPROVED:
        return RuleViolationError("Approved work is read-only.", code="already_approved")
    if ROLE_BY_ACTION[action] is Role.CHECKER:
        if status is not ReconciliationStatus.SUBMITTED:
            return RuleViolationError("Only submitted work can be reviewed.", code="not_submitted")
        if is_contributor:
            return RuleViolationError(
                "You worked on this, so another checker must review it.", code="self_review"
            )
    elif status is ReconciliationStatus.SUBMITTED:
        return RuleViolationError(
            "Submitted work is frozen until a checker returns it.", code="already_submitted"
        )
    elif action is ReconciliationAction.SUBMIT and status is ReconciliationStatus.NOT_STARTED:
        return RuleViolationError(_BALANCE_REQUIRED_MESSAGE, code="supporting_balance_required")
    return None


def list_allowed_actions(
    role: Role, status: ReconciliationStatus, is_contributor: bool
) -> list[ReconciliationAction]:
    return [
        action
        for action, required_role in ROLE_BY_ACTION.items()
        if role is required_role and find_violation(action, status, is_contributor) is None
    ]


def is_waiting_for_user(role: Role, status: ReconciliationStatus, is_contributor: bool) -> bool:
    """Whether the next step is this user's: their own unfinished work, or work that they can review."""
    if role is Role.MAKER:
        return is_contributor and status not in FROZEN_STATUSES
    return role is Role.CHECKER and status is ReconciliationStatus.SUBMITTED and not is_contributor


def validate_submission(
    difference: Decimal | None, explained_differences: Collection[Decimal | None]
) -> None:
    """`explained_differences` holds, for each note, the difference that it was written about."""
    if difference is None:
        raise RuleViolationError(_BALANCE_REQUIRED_MESSAGE, code="supporting_balance_required")
    if difference == 0 or difference in explained_differences:
        return
    if explained_differences:
        message = (
            "The difference has changed since the last note. Add a note that explains it before you submit."
        )
    else:
        message = "Add a note that explains the difference before you submit."
    raise RuleViolationError(message, code="note_required")


def validate_return_reason(reason: str) -> None:
    if len(reason) < MIN_RETURN_REASON_LENGTH:
        message = f"Give a reason of at least {MIN_RETURN_REASON_LENGTH} characters."
        raise RuleViolationError(message, code="reason_too_short")
