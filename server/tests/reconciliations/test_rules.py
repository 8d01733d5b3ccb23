import pytest

from tieout.auth.models import Role
from tieout.reconciliations.rules import ReconciliationStatus, list_allowed_actions


@pytest.mark.parametrize(
    ("role", "status", "is_contributor", "expected_actions"),
    [
        ("maker", "not_started", False, ["edit"]),
        ("maker", "in_progress", True, ["edit", "submit"]),
        ("maker", "returned", False, ["edit", "submit"]),
        ("maker", "submitted", True, []),
        ("maker", "approved", True, []),
        ("checker", "in_progress", False, []),
        ("checker", "submitted", False, ["approve", "return"]),
        ("checker", "submitted", True, []),
        ("checker", "approved", False, []),
        ("viewer", "in_progress", False, []),
        ("viewer", "submitted", False, []),
    ],
)
def test_allowed_actions(role, status, is_contributor, expected_actions):
    assert list_allowed_actions(Role(role), ReconciliationStatus(status), is_contributor) == expected_actions
