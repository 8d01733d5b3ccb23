"""Calls the /auth routes as the app does."""

EMAIL = "asha.rao@example.com"
PASSWORD = "first password"
NEW_PASSWORD = "second password"


class Device:
    def __init__(self, client):
        self.client = client

    def log_in(self, email=EMAIL, password=PASSWORD):
        return self.client.post("/auth/login", json={"email": email, "password": password})

    def refresh(self, tokens):
        return self.client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    def log_out(self, tokens):
        return self.client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    def request_reset(self, email=EMAIL):
        return self.client.post("/auth/reset/request", json={"email": email})

    def confirm_reset(self, code, email=EMAIL, new_password=NEW_PASSWORD):
        body = {"email": email, "code": code, "newPassword": new_password}
        return self.client.post("/auth/reset/confirm", json=body)

    def list_companies(self, tokens):
        return self.client.get("/companies", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
