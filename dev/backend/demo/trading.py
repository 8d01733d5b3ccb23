"""Posts a party's invoices or bills of one month, each with its GST, TDS and later settlement."""

from datetime import date, timedelta
from decimal import Decimal
from random import Random

from dev.backend.demo import profile
from dev.backend.demo.journal import Journal, Line, Voucher, balance_lines
from dev.backend.demo.profile import Party
from tieout.ledger.money import round_half_up
from tieout.ledger.periods import get_last_day

GST_RATE = Decimal("0.18")


def draw_amount(random: Random, typical_amount: float, spread: float) -> Decimal:
    return round_half_up(Decimal(typical_amount * random.uniform(1 - spread, 1 + spread)))


def post_invoices(journal: Journal, random: Random, customer: Party, month: date, growth: float) -> None:
    for day, amount in _draw_documents(random, customer, month, growth):
        lines = [Line(customer.account_code, -amount)]
        if journal.company.has_gst:
            lines += _build_gst_lines(customer, -amount, profile.OUTPUT_GST)
        invoice = Voucher(
            day, "SI", customer.narration, balance_lines(lines, profile.RECEIVABLES), customer.name
        )
        journal.post_voucher(invoice)
        journal.post_voucher(_build_settlement(random, customer, invoice, profile.RECEIVABLES))


def post_bills(journal: Journal, random: Random, vendor: Party, month: date, growth: float) -> None:
    for day, amount in _draw_documents(random, vendor, month, growth):
        lines = [Line(vendor.account_code, amount)]
        if journal.company.has_gst:
            lines += _build_gst_lines(vendor, amount, profile.INPUT_GST)
        if vendor.tds is not None:
            tds_amount = round_half_up(amount * vendor.tds.rate, 0)
            lines.append(Line(profile.TDS_PAYABLE, -tds_amount, vendor.tds.section))
        bill = Voucher(day, "PI", vendor.narration, balance_lines(lines, profile.PAYABLES), vendor.name)
        journal.post_voucher(bill)
        journal.post_voucher(_build_settlement(random, vendor, bill, profile.PAYABLES))


def _draw_documents(random: Random, party: Party, month: date, growth: float) -> list[tuple[date, Decimal]]:
    if party.is_fixed:
        return [(month, Decimal(party.typical_amount))]
    typical_amount = party.typical_amount * growth * party.seasonal_factors.get(month.month, 1)
    days = random.sample(range(1, get_last_day(month).day + 1), party.count_per_month)
    return [(month.replace(day=day), draw_amount(random, typical_amount, 0.2)) for day in days]


def _build_gst_lines(party: Party, amount: Decimal, gst_codes: tuple[str, str, str]) -> list[Line]:
    cgst_code, sgst_code, igst_code = gst_codes
    if party.is_interstate:
        return [Line(igst_code, round_half_up(amount * GST_RATE))]
    return [Line(code, round_half_up(amount * GST_RATE / 2)) for code in (cgst_code, sgst_code)]


def _build_settlement(random: Random, party: Party, document: Voucher, control_code: str) -> Voucher:
    amount = document.get_amount(control_code)
    prefix, narration = ("RV", "Payment received") if amount > 0 else ("PV", "Payment made")
    return Voucher(
        day=document.day + timedelta(days=party.credit_days + random.randint(0, 6)),
        prefix=prefix,
        narration=narration,
        lines=balance_lines([Line(profile.BANK, amount)], control_code),
        party_name=party.name,
        reference=f"N{random.randrange(10**9, 10**10)}",
    )
