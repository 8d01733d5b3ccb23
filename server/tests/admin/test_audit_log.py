import pytest
from sqlalchemy import text
from sqlalchemy.exc import DatabaseError

from tests.support.admin_site import get_text
from tests.support.imports import PLAIN_BALANCES
from tieout.audit.log import record_action


def test_change_is_logged_with_both_values_and_the_actor(browser, maker, company):
    fields = {
        "display_name": "Asha",
        "email": maker.user.email,
        "role": "viewer",
        "company_ids": str(company.id),
    }

    browser.post(f"/users/{maker.user.id}", fields)

    expected_entry = "Changed user · asha@example.com Role: maker → viewer admin@example.com"
    assert expected_entry in get_text(browser.get("/audit-log"))


def test_refused_action_is_not_logged(browser, administrator):
    browser.post(f"/users/{administrator.id}/deactivate")

    assert "Deactivated user" not in get_text(browser.get("/audit-log"))


def test_cli_command_is_logged(browser, run_cli):
    run_cli("create-company", "Nilgiri Tea", "--currency", "INR", "--fiscal-year-start-month", "4")

    assert "Fiscal year starts: April Command line" in get_text(browser.get("/audit-log"))


def test_cli_import_is_logged(browser, run_cli, company):
    run_cli("import-balances", PLAIN_BALANCES, "--company", company.name)

    assert "Imported trial balance · Kaveri Works" in get_text(browser.get("/audit-log"))


def test_full_page_links_to_older_entries(browser, session):
    for index in range(50):
        record_action(session, None, "Created company", f"Company {index}")
    session.commit()

    page_text = get_text(browser.get("/audit-log"))

    assert ("Older" in page_text, "Signed in" in page_text) == (True, False)


@pytest.mark.parametrize("statement", ["UPDATE audit_entries SET action = ''", "DELETE FROM audit_entries"])
def test_entries_cannot_be_changed(browser, session, statement):
    with pytest.raises(DatabaseError, match="append-only"):
        session.execute(text(statement))
