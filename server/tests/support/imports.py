"""Imports small files that a test writes inline, and reads back what was stored."""

from pathlib import Path
from textwrap import dedent

from sqlalchemy import select

from tests.support.books import parse_month
from tieout.imports.schemas import ImportKind, ImportOptions
from tieout.imports.service import apply_import, preview_import
from tieout.ledger.models import GlGroup, LedgerAccount, LedgerBalance, LedgerEntry, Party

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "imports"
PLAIN_BALANCES = SAMPLE_DIRECTORY.parent / "evidence" / "trial-balances-2026-11-12.csv"
PLAIN_ENTRIES = SAMPLE_DIRECTORY.parent / "evidence" / "ledger-entries-2026-12.csv"


class Importer:
    """`content` is a path or the text of a CSV file. `period` is a month such as "2026-12"."""

    def __init__(self, session, company, kind, directory):
        self.session = session
        self.company = company
        self.kind = ImportKind(kind)
        self.path = directory / f"{kind}.csv"

    def write_file(self, content):
        if isinstance(content, Path):
            return content
        self.path.write_text(dedent(content).lstrip("\n"), encoding="utf-8")
        return self.path

    def preview(self, content, period=None, **options):
        options = ImportOptions(period=period and parse_month(period), **options)
        return preview_import(self.session, self.company, self.kind, self.write_file(content), options)

    def list_problem_codes(self, content, period=None, **options):
        return [problem.code for problem in self.preview(content, period, **options).problems]

    def apply(self, content, period=None, **options):
        options = ImportOptions(period=period and parse_month(period), **options)
        path = self.write_file(content)
        result = apply_import(
            self.session, self.company, self.kind, path, options, file_name=path.name, actor=None
        )
        self.session.commit()
        return result

    def get_balances(self, month):
        query = select(GlGroup.name, LedgerBalance.closing_balance).join(LedgerBalance)
        rows = self.session.execute(
            query.where(GlGroup.company_id == self.company.id, LedgerBalance.month == parse_month(month))
        )
        return {name: str(balance) for name, balance in rows}

    def get_types(self):
        query = select(GlGroup.name, GlGroup.type).where(GlGroup.company_id == self.company.id)
        return {name: group_type.value for name, group_type in self.session.execute(query)}

    def list_entries(self):
        query = (
            select(
                *LedgerEntry.__table__.columns, LedgerAccount.name.label("account"), Party.name.label("party")
            )
            .join(LedgerAccount, LedgerAccount.id == LedgerEntry.account_id)
            .outerjoin(Party, Party.id == LedgerEntry.party_id)
            .where(LedgerAccount.company_id == self.company.id)
        )
        return self.session.execute(query.order_by(LedgerEntry.id)).all()
