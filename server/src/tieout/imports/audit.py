"""The audit log entry of an import, from the site or the command line."""

from sqlalchemy.orm import Session

from tieout.audit.log import format_fields, record_action
from tieout.companies.models import Company
from tieout.imports.labels import IMPORT_KIND_LABELS, format_import_range
from tieout.imports.schemas import CONFIRMATION_LABELS, ImportPreview


def record_import(
    session: Session, actor_email: str | None, company: Company, file_name: str, result: ImportPreview
) -> None:
    fields = {"File": file_name, "Covers": format_import_range(result)}
    confirmations = {problem.confirmation for problem in result.confirmed_problems if problem.confirmation}
    if confirmations:
        fields["Confirmed"] = ", ".join(CONFIRMATION_LABELS[name] for name in sorted(confirmations))
    action = f"Imported {IMPORT_KIND_LABELS[result.kind].lower()}"
    record_action(session, actor_email, action, company.name, format_fields(fields))
