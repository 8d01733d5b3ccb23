from fastapi import APIRouter

from tieout.auth.dependencies import ClientAddress, PasswordSession
from tieout.auth.login import verify_credentials
from tieout.auth.rate_limits import remember_client
from tieout.auth.reset import RESET_ACKNOWLEDGEMENT, confirm_password_reset, request_password_reset
from tieout.auth.schemas import (
    LoginRequest,
    RefreshRequest,
    ResetAcknowledgement,
    ResetConfirmation,
    ResetRequest,
    SessionTokens,
)
from tieout.auth.sessions import end_app_session, renew_app_session, start_app_session
from tieout.dependencies import AppSettings, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(
    session: PasswordSession, settings: AppSettings, client_address: ClientAddress, body: LoginRequest
) -> SessionTokens:
    user = verify_credentials(session, body.email, body.password, client_address)
    return start_app_session(session, settings, user)


@router.post("/refresh")
def refresh_session(
    session: DatabaseSession, settings: AppSettings, client_address: ClientAddress, body: RefreshRequest
) -> SessionTokens:
    tokens = renew_app_session(session, settings, body.refresh_token)
    remember_client(session, tokens.user.email, client_address)
    return tokens


@router.post("/logout", status_code=204)
def log_out(session: DatabaseSession, body: RefreshRequest) -> None:
    end_app_session(session, body.refresh_token)


@router.post("/reset/request", status_code=202)
def request_reset(
    session: DatabaseSession, client_address: ClientAddress, body: ResetRequest
) -> ResetAcknowledgement:
    request_password_reset(session, body.email, client_address)
    return ResetAcknowledgement(message=RESET_ACKNOWLEDGEMENT)


@router.post("/reset/confirm", status_code=204)
def confirm_reset(
    session: PasswordSession, settings: AppSettings, client_address: ClientAddress, body: ResetConfirmation
) -> None:
    confirm_password_reset(session, settings, body.email, body.code, body.new_password, client_address)
