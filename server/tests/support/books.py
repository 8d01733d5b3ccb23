"""Writes a tiny ledger directly to the database, for tests that are not about importing."""

from datetime import date
from decimal import Decimal

from sqlalchemy import select

from tieout.companies.service import lock_company
from tieout.ledger.group_types import GroupType
from tieout.ledger.models import AccountBalance, GlGroup, ImportedPeriod, LedgerAccount, LedgerEntry, Party
from tieout.reconciliations.ledger_sync import apply_ledger_change
from tieout.reconciliations.models import Reconciliation


def parse_month(text):
    return date.fromisoformat(f"{text}-01")


class Books:
    """One company's books. Accounts are addressed by name, and each is its own GL group."""

    def __init__(self, session, company):
        self.session = session
        self.company = company
        self.accounts = {}
        self.groups = {}
        self.parties = {}

    def add_account(self, name, group_type, code=""):
        group = GlGroup(company_id=self.company.id, code=code, name=name, type=GroupType(group_type))
        self.session.add(group)
        self.session.flush()
        account = LedgerAccount(
            company_id=self.company.id,
            gl_group_id=group.id,
            identity_key=code or name.lower(),
            code=code,
            name=name,
        )
        self.session.add(account)
        self._commit_change()
        self.groups[name] = group
        self.accounts[name] = account

    def set_balances(self, month, natural_balances, *, should_reopen=False):
        """Store `natural_balances`, a dict of account name to amount, for a month such as "2026-12"."""
        self.session.merge(ImportedPeriod(company_id=self.company.id, month=parse_month(month)))
        for name, balance in natural_balances.items():
            amount = Decimal(balance) if self.groups[name].type.is_debit_positive else -Decimal(balance)
            self.session.merge(
                AccountBalance(account_id=self.accounts[name].id, month=parse_month(month), amount=amount)
            )
        changes = apply_ledger_change(self.session, self.company.id, None, should_reopen=should_reopen)
        self._commit_change()
        return changes

    def add_voucher(self, day, voucher, debit_positive_amounts, party=None, **entry_fields):
        """Store one entry for each account name in `debit_positive_amounts`."""
        if party is not None and party not in self.parties:
            self.parties[party] = Party(company_id=self.company.id, name=party)
            self.session.add(self.parties[party])
            self.session.flush()
        self.session.add_all(
            LedgerEntry(
                account_id=self.accounts[name].id,
                entry_date=date.fromisoformat(day),
                party_id=self.parties[party].id if party else None,
                amount=Decimal(amount),
                voucher=voucher,
                voucher_account_ids=[self.accounts[other_name].id for other_name in debit_positive_amounts],
                **entry_fields,
            )
            for name, amount in debit_positive_amounts.items()
        )
        self._commit_change()

    def get_reconciliation_id(self, name, month):
        query = select(Reconciliation.id).where(
            Reconciliation.gl_group_id == self.groups[name].id, Reconciliation.month == parse_month(month)
        )
        return self.session.scalars(query).one()

    def _commit_change(self):
        lock_company(self.session, self.company.id)
        self.session.commit()
