import pytest

from tieout.auth.models import Role


def test_submission_without_difference_records_an_event(bank, maker):
    event = bank.submit_without_difference(maker).json()["events"][-1]

    assert (event["fromStatus"], event["toStatus"]) == ("in_progress", "submitted")


def test_submission_needs_a_supporting_balance(bank, maker):
    bank.add_note(maker)

    assert bank.post_action(maker, "submit").json()["code"] == "supporting_balance_required"


def test_submission_with_a_difference_needs_a_note(bank, maker):
    bank.set_balance(maker, "850")

    assert bank.post_action(maker, "submit").json()["code"] == "note_required"


def test_note_explains_the_current_difference(bank, maker):
    bank.set_balance(maker, "850")
    bank.add_note(maker)

    assert bank.post_action(maker, "submit").json()["status"] == "submitted"


def test_note_written_before_any_balance_explains_the_first_difference(bank, maker):
    bank.add_note(maker)
    bank.set_balance(maker, "850")

    assert bank.post_action(maker, "submit").json()["status"] == "submitted"


def test_note_does_not_explain_a_later_difference(bank, maker):
    bank.add_note(maker)
    bank.set_balance(maker, "850")
    bank.set_balance(maker, "100")

    assert bank.post_action(maker, "submit").json()["code"] == "note_required"


def test_submitted_work_is_frozen(bank, maker):
    bank.submit_without_difference(maker)

    assert bank.add_note(maker).json()["code"] == "already_submitted"


def test_approval_names_the_checker(bank, maker, checker):
    bank.submit_without_difference(maker)

    detail = bank.post_action(checker, "approve").json()

    assert (detail["status"], detail["checker"]["displayName"]) == ("approved", "Rohan")


def test_approved_work_is_read_only(bank, maker, checker):
    bank.submit_without_difference(maker)
    bank.post_action(checker, "approve")

    assert bank.set_balance(maker, "1").json()["code"] == "already_approved"


def test_work_in_progress_cannot_be_approved(bank, maker, checker):
    bank.set_balance(maker, "1000")

    assert bank.post_action(checker, "approve").json()["code"] == "not_submitted"


@pytest.mark.parametrize(
    ("reason", "expected_status_code"), [("Redo", 422), ("  no   ", 422), ("Wrong", 200)]
)
def test_return_needs_five_characters(bank, maker, checker, reason, expected_status_code):
    bank.submit_without_difference(maker)

    assert bank.post_action(checker, "return", reason=reason).status_code == expected_status_code


def test_returned_work_stays_returned_while_it_is_edited(bank, maker, checker):
    bank.submit_without_difference(maker)
    bank.post_action(checker, "return", reason="Attach the statement")

    assert bank.set_balance(maker, "900").json()["status"] == "returned"


@pytest.mark.parametrize("action", ["approve", "return"])
def test_former_editor_cannot_review(bank, maker, create_user_client, session, action):
    editor = create_user_client("Dev", "maker")
    bank.add_note(editor)
    bank.submit_without_difference(maker)
    editor.user.role = Role.CHECKER
    session.commit()

    assert bank.post_action(editor, action, reason="Attach the statement").json()["code"] == "self_review"


def test_list_marks_submitted_work_as_waiting_for_a_checker(bank, maker, checker, company):
    bank.submit_without_difference(maker)

    response = checker.get(
        "/reconciliations", params={"companyId": str(company.id), "fiscalYear": 2026, "period": 9}
    )

    assert [row["isWaitingForUser"] for row in response.json()] == [True]
