import os
from contextlib import contextmanager
from datetime import date
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, inspect, make_url, select

from dev.backend.databases import drop_database
from dev.backend.prepare_database import prepare_database
from tieout.companies.models import Company
from tieout.console import open_command_session
from tieout.ledger.balances import list_imported_months
from tieout.ledger.models import GlGroup
from tieout.ledger.periods import MonthRange
from tieout.ledger.ties import list_ties
from tieout.reconciliations.models import Reconciliation
from tieout.reconciliations.rules import ReconciliationStatus

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://tieout:tieout@localhost:5432/tieout_dev"))
TODAY = date(2027, 5, 12)
EXPECTED_MONTHS = MonthRange(date(2024, 11, 1), date(2027, 4, 1))


@contextmanager
def use_new_database():
    database_url = SERVER_URL.set(database=f"tieout_test_{uuid4().hex}").render_as_string(hide_password=False)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", database_url)
        try:
            yield
        finally:
            drop_database(database_url)


@pytest.fixture(scope="module")
def session(tmp_path_factory):
    with use_new_database():
        with time_machine.travel(TODAY):
            prepare_database(tmp_path_factory.mktemp("demo-files"))
        with open_command_session() as session:
            yield session


@pytest.fixture(params=["INR", "USD"])
def company(request, session):
    return session.scalars(select(Company).where(Company.currency == request.param)).one()


def test_thirty_months_are_imported_up_to_last_month(session, company):
    assert list_imported_months(session, company.id) == EXPECTED_MONTHS.list_months()


def test_the_entries_tie_to_the_balances(session, company):
    gl_groups = session.scalars(select(GlGroup).where(GlGroup.company_id == company.id)).all()

    assert {tie.gap for tie in list_ties(session, company, EXPECTED_MONTHS, gl_groups)} == {0}


def test_last_month_has_work_in_every_status(session, company):
    query = select(Reconciliation.status).filter_by(company_id=company.id, month=EXPECTED_MONTHS.last)

    assert set(session.scalars(query)) == set(ReconciliationStatus)


def test_a_second_run_adds_no_company(session, tmp_path):
    prepare_database(tmp_path)

    assert session.scalar(select(func.count(Company.id))) == 2


def test_a_failed_seed_leaves_the_database_empty(tmp_path):
    regular_file = tmp_path / "file"
    regular_file.touch()

    with use_new_database():
        with pytest.raises(NotADirectoryError):
            prepare_database(regular_file)

        with open_command_session(allow_outdated_schema=True) as session:
            assert inspect(session.connection()).get_table_names() == []
