"""Writes audit entries, in the transaction of the action that they describe."""

from collections.abc import Mapping

from sqlalchemy.orm import Session

from tieout.audit.models import AuditEntry


def record_action(
    session: Session, actor_email: str | None, action: str, subject: str, details: str = ""
) -> None:
    session.add(AuditEntry(actor_email=actor_email, action=action, subject=subject, details=details))


def format_fields(fields: Mapping[str, str]) -> str:
    return "; ".join(f"{label}: {value}" for label, value in fields.items())


def format_changes(previous_fields: Mapping[str, str], fields: Mapping[str, str]) -> str:
    """Describe the fields whose value differs. The result is empty if none does."""
    return format_fields(
        {
            label: f"{previous_fields[label] or 'none'} → {value or 'none'}"
            for label, value in fields.items()
            if value != previous_fields[label]
        }
    )
