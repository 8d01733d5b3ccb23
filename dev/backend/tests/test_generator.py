from datetime import date

import pytest

from dev.backend.demo import profile
from dev.backend.demo.american_company import AMERICAN_COMPANY
from dev.backend.demo.generator import generate_journal
from dev.backend.demo.indian_company import INDIAN_COMPANY
from tieout.ledger.periods import MonthRange, add_months

MONTHS = MonthRange(date(2024, 7, 1), date(2026, 12, 1))

pytestmark = pytest.mark.parametrize("company", [INDIAN_COMPANY, AMERICAN_COMPANY], ids=["INR", "USD"])


def test_every_voucher_balances(company):
    vouchers = generate_journal(company, MONTHS).vouchers

    assert {sum(line.amount for line in voucher.lines) for voucher in vouchers} == {0}


def test_the_same_months_give_the_same_vouchers(company):
    assert generate_journal(company, MONTHS).vouchers == generate_journal(company, MONTHS).vouchers


@pytest.mark.parametrize("month_offset", range(12))
def test_the_bank_is_never_overdrawn_whichever_month_is_last(company, month_offset):
    months = MONTHS.shift(month_offset)
    journal = generate_journal(company, months)

    assert min(journal.build_trial_balance(month)[profile.BANK] for month in months.list_months()) > 0


def test_the_missing_vendor_has_no_bill_in_the_last_month(company):
    bill_days = [
        voucher.day
        for voucher in generate_journal(company, MONTHS).vouchers
        if voucher.prefix == "PI" and voucher.party_name == company.last_month_events.missing_vendor_name
    ]

    assert max(bill_days) == add_months(MONTHS.last, -1)
