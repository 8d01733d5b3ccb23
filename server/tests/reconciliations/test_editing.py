from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError


def test_difference_is_ledger_balance_less_supporting_balance(bank, maker):
    assert bank.set_balance(maker, "1150.5").json()["difference"] == "-150.50"


def test_first_balance_starts_the_work(bank, maker):
    assert bank.set_balance(maker, "850").json()["status"] == "in_progress"


def test_first_note_starts_the_work(bank, maker):
    assert bank.add_note(maker).json()["status"] == "in_progress"


def test_retried_note_is_stored_once(bank, maker):
    bank.add_note(maker)

    assert len(bank.add_note(maker).json()["notes"]) == 1


def test_same_note_is_stored_again_for_a_new_difference(bank, maker):
    bank.set_balance(maker, "850")
    bank.add_note(maker)
    bank.set_balance(maker, "900")

    assert len(bank.add_note(maker).json()["notes"]) == 2


def test_balance_change_is_an_event_with_actor_and_values(bank, maker):
    bank.set_balance(maker, "850")

    event = bank.set_balance(maker, "900").json()["events"][-1]

    assert event["actor"]["displayName"] == "Asha"
    assert (event["previousBalance"], event["supportingBalance"]) == ("850.00", "900.00")


@pytest.mark.parametrize("amount", ["1.005", "NaN", "1e3", "1,000", "", "1" * 17, 10.5])
def test_invalid_amount_is_refused(bank, maker, amount):
    assert bank.set_balance(maker, amount).status_code == 422


@pytest.mark.parametrize("body", ["   ", "x" * 2001, "a\x00b"], ids=["blank", "too long", "NUL"])
def test_invalid_note_is_refused(bank, maker, body):
    assert bank.add_note(maker, body).status_code == 422


@pytest.mark.parametrize("role", ["checker", "viewer"])
def test_only_a_maker_can_edit(bank, create_user_client, role):
    assert bank.set_balance(create_user_client("Dev", role), "850").status_code == 403


def test_another_companys_reconciliation_is_not_found(bank, create_user_client, other_company):
    assert create_user_client("Dev", "maker", [other_company]).get(bank.path).status_code == 404


def test_stale_version_is_refused(bank, maker):
    bank.set_balance(maker, "850")

    response = maker.patch(bank.path, json={"version": 1, "supportingBalance": "900"})

    assert (response.status_code, response.json()["message"]) == (409, "Changed by someone else.")


def test_exactly_one_of_simultaneous_writes_wins(bank, maker):
    def save_balance(amount):
        return maker.patch(bank.path, json={"version": 1, "supportingBalance": str(amount)}).status_code

    with ThreadPoolExecutor(8) as executor:
        status_codes = sorted(executor.map(save_balance, range(8)))

    assert status_codes == [200] + [409] * 7


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE reconciliation_events SET note = 'changed'",
        "DELETE FROM reconciliation_events",
        "TRUNCATE reconciliation_events",
    ],
)
def test_database_refuses_to_change_events(bank, maker, session, statement):
    bank.set_balance(maker, "850")

    with pytest.raises(DBAPIError, match="append-only"):
        session.execute(text(statement))
