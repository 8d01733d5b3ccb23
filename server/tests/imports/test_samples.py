from decimal import Decimal

import pytest

from tests.support.imports import PLAIN_BALANCES, PLAIN_ENTRIES, SAMPLE_DIRECTORY, Importer
from tieout.imports.schemas import ImportKind
from tieout.imports.templates import build_template

TALLY_BALANCES = SAMPLE_DIRECTORY / "trial-balance-tally.xlsx"
DAY_BOOK = SAMPLE_DIRECTORY / "ledger-entries-tally.xlsx"


def list_typed_balances(importer):
    types = importer.get_types()
    return sorted((types[name], balance) for name, balance in importer.get_balances("2026-12").items())


@pytest.mark.parametrize(
    ("file_name", "period"),
    [
        ("tally.xlsx", None),
        ("quickbooks.xlsx", None),
        ("xero.csv", None),
        ("zoho.xlsx", "2026-12"),
        ("sap.xlsx", "2026-12"),
    ],
)
def test_export_gives_the_balances_and_types_of_the_plain_layout(
    balances, session, other_company, tmp_path, file_name, period
):
    reference = Importer(session, other_company, "balances", tmp_path)
    reference.apply(PLAIN_BALANCES)
    result = balances.apply(SAMPLE_DIRECTORY / f"trial-balance-{file_name}", period)
    assert (result.gl_group_count, result.total_debits) == (36, Decimal("138841531.90"))
    assert list_typed_balances(balances) == list_typed_balances(reference)


def test_plain_entries_tie_to_the_plain_balances(balances, entries):
    balances.apply(PLAIN_BALANCES)
    result = entries.apply(PLAIN_ENTRIES)
    assert (result.entry_count, result.warnings) == (428, [])


def test_day_book_lines_take_the_party_and_narration_of_their_voucher(balances, entries):
    balances.apply(TALLY_BALANCES)
    entries.apply(DAY_BOOK)
    first = entries.list_entries()[0]
    assert (first.account, first.party, first.narration) == (
        "Inventory",
        "Orion Alloys Ltd",
        "Bill for inventory",
    )


def test_day_book_parties_join_the_control_accounts_of_a_trial_balance_without_parties(balances, entries):
    balances.apply(PLAIN_BALANCES)
    result = entries.apply(DAY_BOOK)
    assert {account.gl_group_name for account in result.new_accounts} == {
        "Trade Payables",
        "Trade Receivables",
    }
    assert (len(entries.list_entries()), result.warnings) == (428, [])


def test_templates_import_unedited(balances, entries):
    balances.apply(build_template(ImportKind.BALANCES))
    assert entries.apply(build_template(ImportKind.ENTRIES)).entry_count == 3
