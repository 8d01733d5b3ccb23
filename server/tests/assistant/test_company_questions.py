"""Questions whose answer depends on the user, the company or a later import."""

import pytest

from tests.support.books import Books
from tests.support.conversations import ConversationClient
from tests.support.reconciliations import ReconciliationClient


@pytest.fixture
def bank(books):
    books.add_account("HDFC Bank", "cash_and_bank")
    books.add_account("Rent", "operating_expense")
    books.set_balances("2026-12", {"HDFC Bank": "1000.00", "Rent": "90.00"})
    return ReconciliationClient(books.get_reconciliation_id("HDFC Bank", "2026-12"))


def test_checker_is_told_which_reconciliation_is_waiting(bank, maker, checker, company):
    bank.submit_without_difference(maker)

    answer = ConversationClient(checker, company).ask("What is waiting for me?")

    assert [row["reconciliationId"] for row in answer["table"]["rows"]] == [str(bank.id)]


def test_submitted_work_is_not_waiting_for_its_maker(bank, maker, company):
    bank.submit_without_difference(maker)

    answer = ConversationClient(maker, company).ask("What is waiting for me?")

    assert answer["text"].startswith("No reconciliation for Dec 2026 is waiting for you.")


def test_differences_are_listed_with_their_amounts(bank, maker, company):
    bank.set_balance(maker, "850.00")

    answer = ConversationClient(maker, company).ask("Which accounts have differences?")

    assert [(row["label"], row["value"]) for row in answer["table"]["rows"]] == [("HDFC Bank", "150.00")]


def test_close_status_counts_each_status(bank, maker, company):
    bank.submit_without_difference(maker)

    answer = ConversationClient(maker, company).ask("Where does the close stand?")

    assert answer["text"] == "Dec 2026 has 2 reconciliations: 1 submitted and 1 not started."


def test_ledger_of_another_accessible_company_is_not_reachable(
    bank, session, create_user_client, company, other_company
):
    Books(session, other_company).add_account("Wells Fargo", "cash_and_bank")
    user = create_user_client("Dev", "viewer", [company, other_company])

    assert ConversationClient(user, company).ask("Wells Fargo balance")["outcome"] == "no_data"


def test_answer_follows_a_corrected_import(bank, books, maker, company):
    conversation = ConversationClient(maker, company)
    conversation.ask("hdfc balance")

    books.set_balances("2026-12", {"HDFC Bank": "1200.00"})

    assert conversation.ask("hdfc balance")["headline"]["value"] == "1200.00"


def test_conversation_is_titled_after_its_first_query(bank, maker, company):
    ConversationClient(maker, company).ask("uh what is lying in hdfc", "and rent?")

    assert (
        maker.get("/conversations", params={"companyId": str(company.id)}).json()[0]["title"] == "HDFC Bank"
    )


def test_company_without_books_says_what_to_import(maker, company):
    assert "has not been imported" in ConversationClient(maker, company).ask("net profit")["text"]


def test_party_whose_name_is_a_word_of_the_vocabulary_is_recognised(books, maker, company):
    books.add_account("Debtors", "receivables")
    books.add_account("Sales", "revenue")
    books.add_voucher("2026-12-10", "SI-1", {"Debtors": 700, "Sales": -700}, "Delta Pumps")

    answer = ConversationClient(maker, company).ask("sales to delta in december")

    assert answer["headline"]["label"] == "Sales to Delta Pumps · Dec 2026"


def test_summary_of_a_single_trial_balance_covers_the_year_to_date(bank, maker, company):
    answer = ConversationClient(maker, company).ask("Summarise December")

    assert (answer["headline"]["label"], answer["headline"]["value"]) == (
        "Net profit · Apr–Dec 2026",
        "-90.00",
    )
