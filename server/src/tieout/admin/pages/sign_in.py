"""The pages that need no session: sign-in, sign-out and password reset."""

from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from tieout.admin.cookies import get_auth_session_id, set_cookie
from tieout.admin.rendering import redirect_to, render_page
from tieout.audit.log import record_action
from tieout.auth.dependencies import ClientAddress, PasswordSession
from tieout.auth.login import verify_credentials
from tieout.auth.models import AuthSession, Role
from tieout.auth.reset import RESET_ACKNOWLEDGEMENT, confirm_password_reset, request_password_reset
from tieout.auth.sessions import create_auth_session, end_auth_session
from tieout.auth.tokens import SITE_SESSION_LIFETIME, encode_site_token
from tieout.dependencies import AppSettings, DatabaseSession
from tieout.errors import ForbiddenError, TieoutError
from tieout.schemas import TextInput

FormText = Annotated[TextInput, Form()]

router = APIRouter()


@router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in.html", email="")


@router.post("/sign-in")
def sign_in(
    request: Request,
    session: PasswordSession,
    settings: AppSettings,
    client_address: ClientAddress,
    email: FormText = "",
    password: FormText = "",
) -> Response:
    try:
        user = verify_credentials(session, email, password, client_address)
        if user.role is not Role.ADMIN:
            raise ForbiddenError("This site is for administrators. Use the Tieout app with this account.")
    except TieoutError as error:
        return render_page(request, "sign_in.html", error, email=email)
    auth_session = create_auth_session(session, user, SITE_SESSION_LIFETIME)
    record_action(session, user.email, "Signed in", user.email, f"From {client_address}")
    response = redirect_to("/")
    set_cookie(request, response, encode_site_token(auth_session.id, settings.secret_key))
    return response


@router.post("/sign-out")
def sign_out(request: Request, session: DatabaseSession) -> Response:
    auth_session_id = get_auth_session_id(request)
    auth_session = session.get(AuthSession, auth_session_id) if auth_session_id else None
    if auth_session is not None:
        end_auth_session(session, auth_session)
    response = redirect_to("/sign-in", "signed_out")
    set_cookie(request, response, "")
    return response


@router.get("/forgot-password")
def show_reset_request(request: Request) -> Response:
    return render_page(request, "forgot_password.html", email="")


@router.post("/forgot-password")
def request_reset(
    request: Request, session: DatabaseSession, client_address: ClientAddress, email: FormText = ""
) -> Response:
    try:
        request_password_reset(session, email, client_address)
    except TieoutError as error:
        return render_page(request, "forgot_password.html", error, email=email)
    return render_page(request, "reset_password.html", email=email, code="", message=RESET_ACKNOWLEDGEMENT)


@router.post("/reset-password")
def confirm_reset(
    request: Request,
    session: PasswordSession,
    settings: AppSettings,
    client_address: ClientAddress,
    email: FormText = "",
    code: FormText = "",
    new_password: FormText = "",
) -> Response:
    try:
        confirm_password_reset(session, settings, email, code, new_password, client_address)
    except TieoutError as error:
        return render_page(
            request, "reset_password.html", error, email=email, code=code, message=RESET_ACKNOWLEDGEMENT
        )
    return redirect_to("/sign-in", "password_changed")
