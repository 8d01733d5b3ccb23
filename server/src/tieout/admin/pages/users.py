"""Users, their roles and their company access."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from tieout.admin.access import Administrator, get_record
from tieout.admin.invitations import queue_invitation
from tieout.admin.rendering import redirect_to, render_page
from tieout.audit.log import format_changes, format_fields, record_action
from tieout.auth.models import Role, User
from tieout.auth.users import create_user, deactivate_user, describe_user, update_user
from tieout.companies.models import Company
from tieout.dependencies import DatabaseSession
from tieout.errors import RuleViolationError
from tieout.schemas import TextInput

router = APIRouter(prefix="/users")


class UserForm(BaseModel):
    display_name: TextInput = ""
    email: TextInput = ""
    role: Role = Role.MAKER
    company_ids: list[UUID] = []


@router.get("")
def list_users(request: Request, session: DatabaseSession, search: TextInput = "") -> Response:
    query = (
        select(User)
        .where(func.concat_ws(" ", User.display_name, User.email).icontains(search.strip(), autoescape=True))
        .order_by(User.is_active.desc(), func.lower(User.display_name))
        .options(selectinload(User.companies))
    )
    return render_page(request, "users.html", users=session.scalars(query).all(), search=search)


@router.get("/new")
def show_new_user(request: Request, session: DatabaseSession, company_id: UUID | None = None) -> Response:
    return _render_form(request, session, None, UserForm(company_ids=[company_id] if company_id else []))


@router.post("/new")
def add_user(
    request: Request,
    session: DatabaseSession,
    administrator: Administrator,
    form: Annotated[UserForm, Form()],
) -> Response:
    try:
        user = create_user(session, form.email, form.display_name, form.role, _load_companies(session, form))
    except RuleViolationError as error:
        return _render_form(request, session, None, form, error)
    queue_invitation(session, user)
    record_action(
        session, administrator.email, "Created user", user.email, format_fields(describe_user(user))
    )
    return redirect_to("/users", "user_created")


@router.get("/{user_id}")
def show_user(request: Request, session: DatabaseSession, user_id: UUID) -> Response:
    user = get_record(session, User, user_id)
    return _render_form(request, session, user, UserForm.model_validate(user, from_attributes=True))


@router.post("/{user_id}")
def save_user(
    request: Request,
    session: DatabaseSession,
    administrator: Administrator,
    user_id: UUID,
    form: Annotated[UserForm, Form()],
) -> Response:
    user = get_record(session, User, user_id)
    actor_email, previous_fields = administrator.email, describe_user(user)
    try:
        update_user(session, user, form.email, form.display_name, form.role, _load_companies(session, form))
    except RuleViolationError as error:
        session.rollback()
        return _render_form(request, session, user, form, error)
    if changes := format_changes(previous_fields, describe_user(user)):
        record_action(session, actor_email, "Changed user", user.email, changes)
    return redirect_to("/users", "saved")


@router.post("/{user_id}/deactivate")
def deactivate_account(
    request: Request, session: DatabaseSession, administrator: Administrator, user_id: UUID
) -> Response:
    user = get_record(session, User, user_id)
    try:
        deactivate_user(session, user)
    except RuleViolationError as error:
        return _render_form(
            request, session, user, UserForm.model_validate(user, from_attributes=True), error
        )
    record_action(session, administrator.email, "Deactivated user", user.email)
    return redirect_to("/users", "user_deactivated")


@router.post("/{user_id}/reactivate")
def reactivate_account(session: DatabaseSession, administrator: Administrator, user_id: UUID) -> Response:
    user = get_record(session, User, user_id)
    user.is_active = True
    record_action(session, administrator.email, "Reactivated user", user.email)
    return redirect_to("/users", "user_reactivated")


@router.post("/{user_id}/invite")
def resend_invitation(session: DatabaseSession, administrator: Administrator, user_id: UUID) -> Response:
    user = get_record(session, User, user_id)
    queue_invitation(session, user)
    record_action(session, administrator.email, "Sent password instructions", user.email)
    return redirect_to(f"/users/{user.id}", "invitation_sent")


def _load_companies(session: Session, form: UserForm) -> list[Company]:
    return list(session.scalars(select(Company).where(Company.id.in_(form.company_ids))))


def _render_form(
    request: Request,
    session: Session,
    user: User | None,
    form: UserForm,
    error: RuleViolationError | None = None,
) -> Response:
    companies = session.scalars(select(Company).order_by(func.lower(Company.name))).all()
    return render_page(request, "user.html", error, user=user, form=form, companies=companies)
