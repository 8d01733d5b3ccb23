from uuid import UUID

from tieout.auth.models import Role
from tieout.schemas import ApiModel, TextInput


class UserReference(ApiModel):
    id: UUID
    display_name: str


class UserProfile(UserReference):
    email: str
    role: Role
    company_ids: list[UUID]


class LoginRequest(ApiModel):
    email: TextInput
    password: TextInput


class SessionTokens(ApiModel):
    access_token: str
    refresh_token: str
    user: UserProfile


class RefreshRequest(ApiModel):
    refresh_token: TextInput


class ResetRequest(ApiModel):
    email: TextInput


class ResetAcknowledgement(ApiModel):
    message: str


class ResetConfirmation(ApiModel):
    email: TextInput
    code: TextInput
    new_password: TextInput
