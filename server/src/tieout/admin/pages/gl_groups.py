"""A company's GL groups: their names, types and accounts."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response
from pydantic import BaseModel, Field
from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from tieout.admin.access import Administrator, RequestedCompany, SubmittedForm, get_record
from tieout.admin.labels import GROUP_TYPE_LABELS
from tieout.admin.ledger_changes import (
    calculate_changes_digest,
    move_accounts,
    set_group_fields,
    synchronize_reconciliations,
)
from tieout.admin.rendering import redirect_to, render_page
from tieout.audit.log import format_changes, format_fields, record_action
from tieout.companies.models import Company
from tieout.companies.service import lock_company
from tieout.dependencies import DatabaseSession
from tieout.errors import RuleViolationError
from tieout.ledger.balances import list_imported_months
from tieout.ledger.group_types import GroupType, convert_to_natural_sign
from tieout.ledger.models import AccountBalance, GlGroup, LedgerAccount, LedgerBalance
from tieout.ledger.money import ZERO
from tieout.reconciliations.ledger_sync import SignedOffWorkError
from tieout.schemas import TextInput

router = APIRouter()


class GroupForm(BaseModel):
    code: TextInput = ""
    name: TextInput = ""
    type: GroupType
    confirmed_digest: TextInput = ""


class MoveForm(BaseModel):
    account_ids: list[Annotated[int, Field(ge=1, lt=2**31)]] = []
    # Without a destination, the accounts move to a new group of the same type.
    destination_id: UUID | Literal[""] = ""
    new_group_name: TextInput = ""
    confirmed_digest: TextInput = ""


def get_requested_group(session: DatabaseSession, gl_group_id: UUID) -> GlGroup:
    return get_record(session, GlGroup, gl_group_id)


RequestedGroup = Annotated[GlGroup, Depends(get_requested_group)]


@router.get("/companies/{company_id}/gl-groups")
def list_groups(
    request: Request, session: DatabaseSession, company: RequestedCompany, search: TextInput = ""
) -> Response:
    month = max(list_imported_months(session, company.id), default=None)
    searched_text = func.concat_ws(" ", GlGroup.code, GlGroup.name, LedgerAccount.code, LedgerAccount.name)
    query = (
        select(GlGroup, func.count(LedgerAccount.id), func.coalesce(LedgerBalance.closing_balance, ZERO))
        .outerjoin(LedgerAccount)
        .outerjoin(LedgerBalance, and_(LedgerBalance.gl_group_id == GlGroup.id, LedgerBalance.month == month))
        .where(GlGroup.company_id == company.id)
        .group_by(GlGroup.id, LedgerBalance.closing_balance)
        .having(func.bool_or(searched_text.icontains(search.strip(), autoescape=True)))
        .order_by(GlGroup.code, GlGroup.name)
    )
    rows = session.execute(query).all()
    return render_page(request, "gl_groups.html", company=company, rows=rows, month=month, search=search)


@router.get("/gl-groups/{gl_group_id}")
def show_group(request: Request, session: DatabaseSession, group: RequestedGroup) -> Response:
    return _render_group(request, session, group)


@router.post("/gl-groups/{gl_group_id}")
def save_group(
    request: Request,
    session: DatabaseSession,
    administrator: Administrator,
    group: RequestedGroup,
    form: Annotated[GroupForm, Form()],
    submitted_form: SubmittedForm,
) -> Response:
    lock_company(session, group.company_id)
    previous_fields = _describe_group(group)
    try:
        set_group_fields(session, group, form.code, form.name, form.type)
        reopened_count = synchronize_reconciliations(
            session, group.company_id, administrator, form.confirmed_digest
        )
    except SignedOffWorkError as error:
        session.rollback()
        return _render_confirmation(request, session, group, submitted_form, error)
    except RuleViolationError as error:
        session.rollback()
        return _render_group(request, session, group, error, group_form=form)
    if changes := format_changes(previous_fields, _describe_group(group)):
        _record_group_action(session, administrator.email, "Changed GL group", group, changes, reopened_count)
    return redirect_to(f"/companies/{group.company_id}/gl-groups", "saved")


@router.post("/gl-groups/{gl_group_id}/move-accounts")
def move_group_accounts(
    request: Request,
    session: DatabaseSession,
    administrator: Administrator,
    group: RequestedGroup,
    form: Annotated[MoveForm, Form()],
    submitted_form: SubmittedForm,
) -> Response:
    lock_company(session, group.company_id)
    try:
        destination = _get_or_create_destination(session, group, form)
        account_names = move_accounts(session, group, destination, form.account_ids)
        reopened_count = synchronize_reconciliations(
            session, group.company_id, administrator, form.confirmed_digest
        )
    except SignedOffWorkError as error:
        session.rollback()
        return _render_confirmation(request, session, group, submitted_form, error)
    except RuleViolationError as error:
        session.rollback()
        # Without its code, the page does not show the error beside a field of the other form.
        return _render_group(request, session, group, RuleViolationError(error.message), move_form=form)
    details = format_fields({"From": group.name, "Accounts": ", ".join(account_names)})
    _record_group_action(session, administrator.email, "Moved accounts", destination, details, reopened_count)
    return redirect_to(f"/gl-groups/{destination.id}", "accounts_moved")


def _get_or_create_destination(session: Session, source: GlGroup, form: MoveForm) -> GlGroup:
    if form.destination_id == "":
        destination = GlGroup(company_id=source.company_id)
        set_group_fields(session, destination, "", form.new_group_name, source.type)
        session.add(destination)
        session.flush()
        return destination
    destination = get_record(session, GlGroup, form.destination_id)
    if destination.company_id != source.company_id:
        raise RuleViolationError("Choose a GL group of the same company.")
    return destination


def _describe_group(group: GlGroup) -> dict[str, str]:
    return {"Code": group.code, "Name": group.name, "Type": GROUP_TYPE_LABELS[group.type]}


def _record_group_action(
    session: Session, actor_email: str, action: str, group: GlGroup, details: str, reopened_count: int
) -> None:
    if reopened_count:
        details += f"; Reopened reconciliations: {reopened_count}"
    company = session.get_one(Company, group.company_id)
    record_action(session, actor_email, action, f"{company.name} · {group.name}", details)


def _render_group(
    request: Request,
    session: Session,
    group: GlGroup,
    error: RuleViolationError | None = None,
    group_form: GroupForm | None = None,
    move_form: MoveForm | None = None,
) -> Response:
    month = max(list_imported_months(session, group.company_id), default=None)
    account_query = (
        select(LedgerAccount, func.coalesce(AccountBalance.amount, ZERO))
        .outerjoin(
            AccountBalance, and_(AccountBalance.account_id == LedgerAccount.id, AccountBalance.month == month)
        )
        .where(LedgerAccount.gl_group_id == group.id)
        .order_by(LedgerAccount.code, LedgerAccount.name)
    )
    other_group_query = select(GlGroup).where(GlGroup.company_id == group.company_id, GlGroup.id != group.id)
    return render_page(
        request,
        "gl_group.html",
        error,
        company=session.get_one(Company, group.company_id),
        group=group,
        month=month,
        accounts=[
            (account, convert_to_natural_sign(amount, group.type))
            for account, amount in session.execute(account_query)
        ],
        other_groups=session.scalars(other_group_query.order_by(GlGroup.code, GlGroup.name)).all(),
        group_form=group_form or GroupForm.model_validate(group, from_attributes=True),
        move_form=move_form or MoveForm(),
    )


def _render_confirmation(
    request: Request,
    session: Session,
    group: GlGroup,
    submitted_form: SubmittedForm,
    error: SignedOffWorkError,
) -> Response:
    """Ask whether to reopen signed-off work. Confirming submits the same fields with the digest."""
    return render_page(
        request,
        "confirm_reopening.html",
        company=session.get_one(Company, group.company_id),
        group=group,
        changes=error.changes,
        confirmed_digest=calculate_changes_digest(error.changes),
        submitted_fields=submitted_form.multi_items(),
    )
