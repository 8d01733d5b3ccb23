from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from tests.routes.callers import Caller, send_request
from tests.support.accounts import EMAIL, PASSWORD, Device
from tests.support.attachments import upload_file
from tests.support.conversations import ConversationClient
from tests.support.reconciliations import ReconciliationClient
from tests.support.variances import get_variance_key
from tieout.admin.cookies import COOKIE_NAME, create_csrf_token
from tieout.admin.uploads.models import Upload
from tieout.attachments import extraction
from tieout.attachments.extractor import extract_content
from tieout.auth.models import RateLimitCounter, Role
from tieout.auth.sessions import create_auth_session
from tieout.auth.tokens import encode_site_token
from tieout.auth.users import create_user
from tieout.documents.file_types import FileType
from tieout.reconciliations.models import Reconciliation

STATEMENT = b"Date,Narration,Debit,Credit,Balance\n05/12/2026,Apex,,300,1300\n31/12/2026,Orion,200,,1100"
# It renames Rent, so its preview has every section of the review form.
TRIAL_BALANCE = "Name,Debit,Credit,Period\nBank,1100,,2027-01\nPremises,50,,2027-01\nCapital,,1150,2027-01"


@pytest.fixture(autouse=True)
def extract_in_process(monkeypatch):
    """The child process is tested with the attachments. Starting one for each file is slow."""
    monkeypatch.setattr(
        extraction, "extract_in_child_process", lambda path, mime: extract_content(path, FileType(mime))
    )


@pytest.fixture
def ledger_records(books, company, maker):
    for name, group_type in {"Bank": "cash_and_bank", "Rent": "operating_expense"}.items():
        books.add_account(name, group_type)
    books.set_balances("2026-11", {"Bank": "1000.00", "Rent": "50.00"})
    books.set_balances("2026-12", {"Bank": "1100.00", "Rent": "50.00"})
    books.add_voucher("2026-12-05", "RV-1", {"Bank": "300.00"}, party="Apex Motors")
    bank, rent = (ReconciliationClient(books.get_reconciliation_id(name, "2026-12")) for name in books.groups)
    rent.submit_without_difference(maker)
    bank.set_balance(maker, "1100.00")
    detail = bank.post_action(maker, "items", date="2026-12-29", description="Cheque", amount="1.00").json()
    return {
        "company_id": company.id,
        "gl_group_id": books.groups["Bank"].id,
        "account_id": books.accounts["Bank"].id,
        "variance_key": get_variance_key(books, "Bank"),
        "reconciliation_id": bank.id,
        "submitted_id": rent.id,
        "item_id": detail["reconcilingItems"][0]["id"],
        "attachment_id": upload_file(maker, company, STATEMENT, reconciliation_id=bank.id).json()["id"],
        "message_attachment_id": upload_file(maker, company).json()["id"],
        "conversation_id": ConversationClient(maker, company).id,
    }


@pytest.fixture
def records(ledger_records, session, company, client, browser, smtp_server, run_jobs):
    """The values of the route table's placeholders. `maker` owns the work, files and conversation."""
    user = create_user(session, EMAIL, "Asha Rao", Role.MAKER, password=PASSWORD)
    session.commit()
    Device(client).request_reset()
    files = {"file": ("tb.csv", TRIAL_BALANCE)}
    browser.post(f"/companies/{company.id}/imports", {"kind": "balances"}, files=files)
    run_jobs()
    return ledger_records | {
        "user_id": user.id,
        "refresh_token": Device(client).log_in().json()["refreshToken"],
        "reset_code": smtp_server.get_latest_code(),
        "upload_id": session.scalars(select(Upload.id)).one(),
    }


@pytest.fixture
def call_route(client, session, records):
    """Send a route's request with the current versions, and without the rate limits of earlier calls."""

    def select_version(record_name):
        return select(Reconciliation.version).filter_by(id=records[record_name]).scalar_subquery()

    versions_query = select(
        select_version("reconciliation_id").label("version"),
        select_version("submitted_id").label("submitted_version"),
        select(Upload.revision).filter_by(id=records["upload_id"]).scalar_subquery().label("upload_revision"),
    )

    def call(route, caller, raw_body=None):
        versions = session.execute(versions_query).mappings().one()
        session.execute(delete(RateLimitCounter))
        session.commit()
        return send_request(client, route, caller, records | dict(versions), raw_body)

    return call


@pytest.fixture
def callers(session, settings, create_user_client, other_company, maker, checker, viewer, administrator):
    def build_site_caller(cookie):
        return Caller({"Cookie": f"{COOKIE_NAME}={cookie}"}, create_csrf_token(settings, cookie))

    def create_site_token(user):
        auth_session = create_auth_session(session, user, timedelta(days=1))
        session.commit()
        return encode_site_token(auth_session.id, settings.secret_key)

    app_users = {
        "maker": maker,
        "checker": checker,
        "viewer": viewer,
        "other maker": create_user_client("Dev", "maker"),
        "other company's maker": create_user_client("Noor", "maker", [other_company]),
        "other company's checker": create_user_client("Omar", "checker", [other_company]),
        "administrator in the app": create_user_client("Tara", "admin"),
    }
    return {
        **{
            name: Caller({"Authorization": f"Bearer {user.access_token}"}) for name, user in app_users.items()
        },
        "anonymous": build_site_caller("cookie-before-sign-in"),
        "administrator": build_site_caller(create_site_token(administrator)),
        "maker with a site session": build_site_caller(create_site_token(maker.user)),
        "access token as a cookie": build_site_caller(app_users["administrator in the app"].access_token),
    }
