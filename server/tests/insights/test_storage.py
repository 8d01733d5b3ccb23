import pytest
from sqlalchemy import select

from tests.support.reconciliations import ReconciliationClient
from tests.support.variances import get_variance, get_variance_key, list_monthly_entries, post_history
from tieout.insights import reconciliation_insight, variance_detail
from tieout.insights.models import Insight
from tieout.jobs.queue import enqueue_job


@pytest.fixture(autouse=True)
def history(books):
    post_history(books, "Sales", "revenue", list_monthly_entries("Apex", [100, 100, 150]))


@pytest.fixture
def reconciliation(books):
    return ReconciliationClient(books.get_reconciliation_id("Sales", "2026-12"))


@pytest.fixture
def break_generation(monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("generation failed")

    def break_generation():
        monkeypatch.setattr(variance_detail, "write_explanation", raise_error)
        monkeypatch.setattr(reconciliation_insight, "list_explanation_sentences", raise_error)

    return break_generation


def get_insight(user, books):
    return get_variance(user, books, "Sales")["insight"]


def refresh_explanation(user, books):
    return user.post("/insights/refresh", json={"varianceKey": get_variance_key(books, "Sales")})


def test_unchanged_inputs_return_the_stored_insight(viewer, books):
    assert get_insight(viewer, books) == get_insight(viewer, books)


def test_ledger_change_regenerates_the_explanation(viewer, books):
    get_insight(viewer, books)
    books.set_balances("2026-12", {"Sales": "500"})

    assert "rose by ₹200" in get_insight(viewer, books)["text"]


def test_refresh_generates_a_newer_insight(viewer, books):
    previous_insight = get_insight(viewer, books)

    assert refresh_explanation(viewer, books).json()["generatedAt"] > previous_insight["generatedAt"]


def test_viewer_can_refresh_a_reconciliation_insight(viewer, reconciliation):
    response = viewer.post("/insights/refresh", json={"reconciliationId": str(reconciliation.id)})

    assert response.json() == reconciliation.get_detail(viewer)["insight"]


def test_failed_regeneration_keeps_the_old_text_marked_outdated(viewer, books, break_generation):
    previous_insight = get_insight(viewer, books)
    break_generation()
    books.set_balances("2026-12", {"Sales": "500"})

    assert get_insight(viewer, books) == previous_insight | {"isOutdated": True}


def test_failed_refresh_is_reported_and_keeps_the_old_text(viewer, books, break_generation):
    previous_insight = get_insight(viewer, books)
    break_generation()

    assert refresh_explanation(viewer, books).json()["code"] == "insight_failed"
    assert get_insight(viewer, books) == previous_insight


def test_failed_insight_does_not_fail_an_edit(maker, reconciliation, break_generation):
    break_generation()

    reconciliation.set_balance(maker, "350")

    assert reconciliation.get_detail(maker)["supportingBalance"] == "350.00"


def test_job_regenerates_stored_insights_and_the_latest_period(viewer, books, session, run_jobs):
    get_insight(viewer, books)
    books.set_balances("2026-12", {"Sales": "500"})
    enqueue_job(session, "regenerate_insights", {"company_id": str(books.company.id)})
    session.commit()

    run_jobs()

    assert ["rose by ₹200" in text for text in session.scalars(select(Insight.text))] == [True, True]


@pytest.mark.parametrize("body", [{}, {"varianceKey": "a", "reconciliationId": "0" * 32}])
def test_refresh_needs_exactly_one_subject(viewer, body):
    assert viewer.post("/insights/refresh", json=body).status_code == 422


def test_malformed_variance_key_is_not_found(viewer):
    assert viewer.get("/variances/unknown").status_code == 404


def test_variance_of_another_company_is_not_found(create_user_client, other_company, books):
    outsider = create_user_client("Dana", "viewer", [other_company])

    assert outsider.get(f"/variances/{get_variance_key(books, 'Sales')}").status_code == 404
    assert refresh_explanation(outsider, books).status_code == 404
