"""Drives one reconciliation through the API."""


class ReconciliationClient:
    def __init__(self, reconciliation_id):
        self.id = reconciliation_id
        self.path = f"/reconciliations/{reconciliation_id}"

    def get_detail(self, user):
        return user.get(self.path).json()

    def set_balance(self, user, amount):
        version = self.get_detail(user)["version"]
        return user.patch(self.path, json={"version": version, "supportingBalance": amount})

    def add_note(self, user, body="Cheque in transit"):
        return user.post(f"{self.path}/notes", json={"body": body})

    def post_action(self, user, action, **fields):
        version = self.get_detail(user)["version"]
        return user.post(f"{self.path}/{action}", json={"version": version, **fields})

    def submit_without_difference(self, maker):
        self.set_balance(maker, self.get_detail(maker)["ledgerBalance"])
        return self.post_action(maker, "submit")
