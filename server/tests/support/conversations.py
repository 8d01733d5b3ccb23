"""Drives one conversation through the API."""


class ConversationClient:
    """Asks questions with December 2026 of an April fiscal year as the active context."""

    def __init__(self, user, company):
        self.user = user
        self.id = user.post("/conversations", json={"companyId": str(company.id)}).json()["id"]
        self.path = f"/conversations/{self.id}"

    def send(self, text, **fields):
        body = {"text": text, "fiscalYear": 2026, "period": 9, **fields}
        return self.user.post(f"{self.path}/messages", json=body)

    def ask(self, *turns):
        """Send each of `turns` and return the last answer."""
        return [self.send(text).json() for text in turns][-1]

    def list_messages(self):
        return self.user.get(f"{self.path}/messages").json()
