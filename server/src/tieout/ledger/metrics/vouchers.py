"""Decides which flows a ledger entry belongs to, from the accounts of its voucher. Pure functions."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from enum import IntFlag, StrEnum, auto

from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.snapshot import Account
from tieout.ledger.metrics.tax_codes import find_gst_component


class Flow(StrEnum):
    SPEND = "spend"
    PAID = "paid"
    SALES = "sales"
    RECEIVED = "received"
    TDS_DEDUCTED = "tds_deducted"
    TDS_DEPOSITED = "tds_deposited"
    GST_OUTPUT = "gst_output"
    GST_INPUT = "gst_input"
    GST_REVERSE_CHARGE = "gst_reverse_charge"
    GST_PAID = "gst_paid"


class Trait(IntFlag):
    """What an account is used for. A voucher has the traits of all its accounts."""

    NONE = 0
    BANK = auto()
    PAYABLE = auto()
    RECEIVABLE = auto()
    # Goods, services or assets that a vendor bills.
    COST = auto()
    # Bank charges and exchange differences, which accompany a payment without being part of it.
    CHARGE = auto()
    ROUND_OFF = auto()
    ADVANCE = auto()
    FIXED_ASSET = auto()
    REVENUE = auto()
    OTHER_INCOME = auto()
    EQUITY = auto()
    TDS = auto()
    OUTPUT_TAX = auto()
    INPUT_TAX = auto()
    # An output account that is not a clearing account such as "GST Payable".
    TAX_HEAD = auto()


_TRAITS_BY_TYPE = {
    GroupType.CASH_AND_BANK: Trait.BANK,
    GroupType.SHORT_TERM_DEBT: Trait.BANK,
    GroupType.PAYABLES: Trait.PAYABLE,
    GroupType.RECEIVABLES: Trait.RECEIVABLE,
    GroupType.INVENTORY: Trait.COST,
    GroupType.COST_OF_SALES: Trait.COST,
    GroupType.OPERATING_EXPENSE: Trait.COST,
    GroupType.FIXED_ASSET: Trait.COST | Trait.FIXED_ASSET,
    GroupType.OTHER_CURRENT_ASSET: Trait.COST,
    GroupType.OTHER_NON_CURRENT_ASSET: Trait.COST,
    GroupType.REVENUE: Trait.REVENUE,
    GroupType.OTHER_INCOME: Trait.OTHER_INCOME,
    GroupType.EQUITY: Trait.EQUITY,
    GroupType.TDS_PAYABLE: Trait.TDS,
    GroupType.GST_OUTPUT: Trait.OUTPUT_TAX,
    GroupType.GST_INPUT: Trait.INPUT_TAX,
}
_OTHER_ASSET_TYPES = (GroupType.OTHER_CURRENT_ASSET, GroupType.OTHER_NON_CURRENT_ASSET)

_ROUND_OFF_PATTERN = re.compile(r"\bround(ed|ing)?[ -]?off|\brounding\b")
_CHARGE_PATTERN = re.compile(
    r"\bbank (charge|fee|commission)|\bexchange (diff|fluct|gain|loss|rate)|\bforex\b"
)
_LEVY_PATTERN = re.compile(r"\blate (fee|payment)|\bpenalt|\binterest\b")
_CLAIM_PATTERN = re.compile(r"\b(tds|tcs|tax|gst|deposits?|loans?|investments?|receivable|accrued|ledger)\b")
_TAX_HEAD_PATTERN = re.compile(r"\boutput\b|\brcm\b|\breverse\b")


def get_account_traits(account: Account) -> Trait:
    """The type decides, except for the few kinds of account that only their name tells apart."""
    name = account.name.lower()
    traits = _TRAITS_BY_TYPE.get(account.type, Trait.NONE)
    if account.type.is_profit_and_loss:
        if _ROUND_OFF_PATTERN.search(name):
            return Trait.ROUND_OFF
        if _CHARGE_PATTERN.search(name):
            return Trait.CHARGE
        if traits is Trait.COST and _LEVY_PATTERN.search(name):
            return Trait.NONE
    elif account.type in _OTHER_ASSET_TYPES:
        if _CLAIM_PATTERN.search(name):
            return Trait.NONE
        if "advance" in name:
            return Trait.ADVANCE
    elif traits is Trait.OUTPUT_TAX and (find_gst_component(name) or _TAX_HEAD_PATTERN.search(name)):
        return traits | Trait.TAX_HEAD
    return traits


@dataclass(frozen=True, slots=True)
class Posting:
    """What the rules need to know about an entry."""

    account: Trait
    voucher: Trait
    is_debit: bool
    has_party: bool

    @property
    def is_sale(self) -> bool:
        if self.voucher & (Trait.RECEIVABLE | Trait.REVENUE):
            return Trait.PAYABLE not in self.voucher
        is_other_sale = bool(self.voucher & (Trait.OTHER_INCOME | Trait.FIXED_ASSET))
        is_taxed_as_sale = Trait.OUTPUT_TAX in self.voucher and Trait.INPUT_TAX not in self.voucher
        return is_other_sale and is_taxed_as_sale and Trait.PAYABLE not in self.voucher

    @property
    def is_purchase(self) -> bool:
        return bool(self.voucher & (Trait.PAYABLE | Trait.COST)) and not self.is_sale

    @property
    def is_tax_only(self) -> bool:
        """Whether the voucher is a set-off, a tax payment or a reverse-charge journal."""
        return not self.is_sale and not self.is_purchase


def _is_spend(posting: Posting) -> bool:
    is_vendor_voucher = posting.has_party or Trait.PAYABLE in posting.voucher
    return Trait.COST in posting.account and is_vendor_voucher and posting.is_purchase


def _is_paid(posting: Posting) -> bool:
    """A payment is the other side of the bank line, because a batch payment's bank line has no party."""
    if Trait.BANK not in posting.voucher or posting.account & (Trait.BANK | Trait.CHARGE):
        return False
    is_vendor_voucher = posting.is_purchase or (Trait.ADVANCE in posting.voucher and not posting.is_sale)
    return is_vendor_voucher and (posting.has_party or Trait.PAYABLE in posting.account)


def _is_sales(posting: Posting) -> bool:
    return Trait.REVENUE in posting.account and Trait.EQUITY not in posting.voucher


def _is_received(posting: Posting) -> bool:
    if Trait.BANK not in posting.voucher or Trait.BANK in posting.account:
        return False
    return posting.is_sale and (posting.has_party or Trait.RECEIVABLE in posting.account)


def _is_tds_deposited(posting: Posting) -> bool:
    is_bank_payment = Trait.BANK in posting.voucher and Trait.PAYABLE not in posting.voucher
    return Trait.TDS in posting.account and posting.is_debit and is_bank_payment


def _is_tds_deducted(posting: Posting) -> bool:
    is_opening_balance = Trait.EQUITY in posting.voucher and Trait.COST not in posting.voucher
    return Trait.TDS in posting.account and not _is_tds_deposited(posting) and not is_opening_balance


def _is_gst_output(posting: Posting) -> bool:
    return Trait.OUTPUT_TAX in posting.account and posting.is_sale


def _is_gst_reverse_charge(posting: Posting) -> bool:
    if Trait.OUTPUT_TAX not in posting.account:
        return False
    # A set-off debits output tax, whereas a reverse-charge journal credits it against input tax.
    is_journal = Trait.INPUT_TAX in posting.voucher and Trait.TAX_HEAD in posting.account
    return posting.is_purchase or (posting.is_tax_only and is_journal and not posting.is_debit)


def _is_gst_input(posting: Posting) -> bool:
    if Trait.INPUT_TAX not in posting.account:
        return False
    has_source = bool(posting.voucher & (Trait.BANK | Trait.OUTPUT_TAX))
    return not posting.is_tax_only or (posting.is_debit and has_source)


def _is_gst_paid(posting: Posting) -> bool:
    is_settlement = Trait.BANK in posting.voucher and Trait.OUTPUT_TAX in posting.voucher
    return (
        bool(posting.account & (Trait.OUTPUT_TAX | Trait.INPUT_TAX)) and is_settlement and posting.is_tax_only
    )


@dataclass(frozen=True, slots=True)
class FlowRule:
    includes_posting: Callable[[Posting], bool]
    # 1 when debits raise the flow, -1 when credits do.
    sign: int
    # The groups whose entries must tie to their balances for the flow to be complete.
    control_types: tuple[GroupType, ...]
    # Narrows the entries that are read: those of accounts with this trait, or for BANK those of its vouchers.
    required_trait: Trait


FLOW_RULES = {
    Flow.SPEND: FlowRule(_is_spend, 1, (GroupType.PAYABLES,), Trait.COST),
    Flow.PAID: FlowRule(_is_paid, 1, (GroupType.PAYABLES,), Trait.BANK),
    Flow.SALES: FlowRule(_is_sales, -1, (GroupType.REVENUE,), Trait.REVENUE),
    Flow.RECEIVED: FlowRule(_is_received, -1, (GroupType.RECEIVABLES,), Trait.BANK),
    Flow.TDS_DEDUCTED: FlowRule(_is_tds_deducted, -1, (GroupType.TDS_PAYABLE,), Trait.TDS),
    Flow.TDS_DEPOSITED: FlowRule(_is_tds_deposited, 1, (GroupType.TDS_PAYABLE,), Trait.TDS),
    Flow.GST_OUTPUT: FlowRule(_is_gst_output, -1, (GroupType.GST_OUTPUT,), Trait.OUTPUT_TAX),
    Flow.GST_INPUT: FlowRule(_is_gst_input, 1, (GroupType.GST_INPUT,), Trait.INPUT_TAX),
    Flow.GST_REVERSE_CHARGE: FlowRule(_is_gst_reverse_charge, -1, (GroupType.GST_OUTPUT,), Trait.OUTPUT_TAX),
    Flow.GST_PAID: FlowRule(_is_gst_paid, 1, (GroupType.GST_OUTPUT,), Trait.BANK),
}
