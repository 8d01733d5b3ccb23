"""The number of SQL statements of a request does not depend on the number of rows behind it."""

from dataclasses import dataclass

import pytest
from sqlalchemy import Engine, event

from tests.support.api import UserClient
from tests.support.attachments import upload_file
from tests.support.books import Books
from tests.support.conversations import ConversationClient
from tests.support.reconciliations import ReconciliationClient
from tests.support.variances import get_variance_key
from tieout.companies.service import create_company

FEW_ROWS, MANY_ROWS = 2, 6


@dataclass
class Close:
    """A company with `row_count` vendors and users, where each user has worked on the rent."""

    books: Books
    users: list[UserClient]
    rent: ReconciliationClient

    @property
    def context(self):
        return {"companyId": self.books.company.id, "fiscalYear": 2026, "period": 9}


def post_bills(books, vendor_count):
    """One bill dominates each month, so that the explanation takes the same path at every size."""
    totals = []
    for day, largest_amount in (("2026-11-10", 50_000), ("2026-12-10", 120_000)):
        amounts = [largest_amount, *[100] * (vendor_count - 1)]
        for index, amount in enumerate(amounts):
            books.add_voucher(day, f"B-{index}", {"Rent": amount, "Payables": -amount}, f"Landlord {index}")
        totals.append(sum(amounts))
    for month, balance in (("2026-10", 0), ("2026-11", totals[0]), ("2026-12", sum(totals))):
        books.set_balances(month, {"Rent": balance, "Payables": balance})


@pytest.fixture
def create_close(session, create_user_client):
    def create(row_count):
        books = Books(session, create_company(session, f"Company {row_count}", "INR", 4))
        books.add_account("Rent", "operating_expense")
        books.add_account("Payables", "payables")
        post_bills(books, row_count)
        users = [
            create_user_client(f"Maker{row_count}x{index}", "maker", [books.company])
            for index in range(row_count)
        ]
        return Close(books, users, ReconciliationClient(books.get_reconciliation_id("Rent", "2026-12")))

    return create


def add_groups(close):
    """Add one GL group for each user, who starts its reconciliation."""
    names = [f"Deposit {index}" for index in range(len(close.users))]
    for name in names:
        close.books.add_account(name, "other_current_asset")
    close.books.set_balances("2026-12", dict.fromkeys(names, "500"))
    for user, name in zip(close.users, names, strict=True):
        ReconciliationClient(close.books.get_reconciliation_id(name, "2026-12")).set_balance(user, "500")


def add_work(close):
    """Have each user add a balance, a note, a file and a reconciling item to the rent."""
    for index, user in enumerate(close.users):
        close.rent.set_balance(user, str(index))
        close.rent.add_note(user)
        upload_file(user, close.books.company, b"Amount\n%d\n" % index, reconciliation_id=close.rent.id)
        close.rent.post_action(user, "items", date="2026-12-05", description="Unbilled", amount="10")


def prepare_reconciliation_list(close):
    add_groups(close)
    return lambda user: user.get("/reconciliations", params=close.context)


def prepare_reconciliation_detail(close):
    add_work(close)
    return lambda user: user.get(close.rent.path)


def prepare_variance_list(close):
    add_groups(close)
    return lambda user: user.get("/variances", params=close.context)


def prepare_variance_detail(close):
    return lambda user: user.get(f"/variances/{get_variance_key(close.books, 'Rent')}")


def prepare_insight_refresh(close):
    return lambda user: user.post("/insights/refresh", json={"reconciliationId": str(close.rent.id)})


def prepare_entry_page(close):
    query = {"glGroupId": close.books.groups["Rent"].id, "firstMonth": "2026-11", "lastMonth": "2026-12"}
    return lambda user: user.get("/ledger-entries", params=query)


def prepare_vendor_ranking(close):
    conversation = ConversationClient(close.users[0], close.books.company)
    return lambda _user: conversation.send("Top 20 vendors in December")


def prepare_group_ranking(close):
    add_groups(close)
    conversation = ConversationClient(close.users[0], close.books.company)
    return lambda _user: conversation.send("What are the biggest variances this month?")


def prepare_thread(close):
    conversation = ConversationClient(close.users[0], close.books.company)
    conversation.ask(*["Rent in December"] * len(close.users))
    return lambda user: user.get(f"{conversation.path}/messages")


def prepare_conversation_list(close):
    for _ in close.users:
        ConversationClient(close.users[0], close.books.company).ask("Rent in December")
    return lambda user: user.get("/conversations", params={"companyId": close.books.company.id})


def prepare_audit_export(close):
    """The number of GL groups stays the same, because the export analyzes each group separately."""
    add_work(close)
    return lambda user: user.get("/audit-export", params=close.context)


def count_queries(prepare_request, close):
    send_request = prepare_request(close)
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        response = send_request(close.users[0])
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    response.raise_for_status()
    return len(statements)


@pytest.mark.parametrize(
    "prepare_request",
    [
        prepare_reconciliation_list,
        prepare_reconciliation_detail,
        prepare_variance_list,
        prepare_variance_detail,
        prepare_insight_refresh,
        prepare_entry_page,
        prepare_vendor_ranking,
        prepare_group_ranking,
        prepare_thread,
        prepare_conversation_list,
        prepare_audit_export,
    ],
)
def test_query_count_does_not_depend_on_row_count(create_close, prepare_request):
    few_count = count_queries(prepare_request, create_close(FEW_ROWS))
    many_count = count_queries(prepare_request, create_close(MANY_ROWS))

    assert many_count == few_count > 0
