"""Calls the API as a signed-in user."""

from copy import copy
from datetime import timedelta

from tieout.auth.models import AuthSession
from tieout.auth.tokens import encode_access_token
from tieout.database import get_current_time


class UserClient:
    """An HTTP client with a session for `user`. It skips the login route, whose password hash is slow."""

    def __init__(self, client, session, settings, user):
        auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + timedelta(days=1))
        session.add(auth_session)
        session.commit()
        self.client = client
        self.user = user
        self.access_token = encode_access_token(auth_session.id, settings.secret_key)

    def connect_to(self, api_process):
        """Return a client that sends the same session's requests to `api_process`."""
        user_client = copy(self)
        user_client.client = api_process.create_client()
        return user_client

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def patch(self, path, **options):
        return self.request("PATCH", path, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)
