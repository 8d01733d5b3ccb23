import pytest

from tieout.reconciliations.ledger_sync import SignedOffWorkError


def list_ledger_balances(user, company, period):
    parameters = {"companyId": str(company.id), "fiscalYear": 2026, "period": period}
    rows = user.get("/reconciliations", params=parameters).json()
    return {row["glGroup"]["name"]: row["ledgerBalance"] for row in rows}


def test_credit_balance_of_a_liability_is_positive(books, maker, company):
    books.add_account("Payables", "payables")
    books.set_balances("2026-12", {"Payables": "120000"})

    assert list_ledger_balances(maker, company, 9) == {"Payables": "120000.00"}


def test_group_absent_from_a_later_period_is_reconciled_at_zero(bank, books, maker, company):
    books.set_balances("2027-01", {})

    assert list_ledger_balances(maker, company, 10) == {"Bank": "0.00"}


def test_group_is_not_reconciled_before_its_first_balance(bank, books, maker, company):
    books.set_balances("2026-11", {})

    assert list_ledger_balances(maker, company, 8) == {}


def test_changed_ledger_balance_raises_the_version(bank, books, maker):
    books.set_balances("2026-12", {"Bank": "1200"})

    assert bank.get_detail(maker)["version"] == 2


def test_unchanged_ledger_balance_keeps_the_version(bank, books, maker):
    books.set_balances("2026-12", {"Bank": "1000"})

    assert bank.get_detail(maker)["version"] == 1


def test_change_under_submitted_work_is_refused_with_the_group_name(bank, books, maker):
    bank.submit_without_difference(maker)

    with pytest.raises(SignedOffWorkError, match=r"Bank \(Dec 2026\)"):
        books.set_balances("2026-12", {"Bank": "1200"})


def test_reopening_records_both_balances_after_the_sign_off(bank, books, maker, checker):
    bank.submit_without_difference(maker)
    bank.post_action(checker, "approve")

    books.set_balances("2026-12", {"Bank": "1200"}, should_reopen=True)

    approval, reopening = bank.get_detail(maker)["events"][-2:]
    assert (approval["toStatus"], reopening["toStatus"]) == ("approved", "in_progress")
    assert (reopening["previousBalance"], reopening["ledgerBalance"]) == ("1000.00", "1200.00")
