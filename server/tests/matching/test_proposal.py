import pytest

from tests.support.attachments import upload_file

RECEIPT = ("2026-12-06", "NEFT APEX MOTORS", "300.00")
CHARGES = ("2026-12-31", "SMS CHARGES", "-15.00")


def list_flag_codes(proposal):
    return [flag["code"] for flag in proposal["flags"]]


@pytest.fixture
def statement_id(bank, attach_statement):
    return attach_statement(bank, "1000.00", [RECEIPT, CHARGES])


def test_proposal_gives_the_balance_and_the_items(bank, statement_id, get_proposal):
    proposal = get_proposal(bank, statement_id)

    assert (proposal["closingBalance"], proposal["unexplainedAmount"], proposal["flags"]) == (
        "1285.00",
        "0.00",
        [],
    )
    assert [(item["kind"], item["amount"], item["ageDays"]) for item in proposal["items"]] == [
        ("payment_not_cleared", "-200.00", 2),
        ("not_in_books", "15.00", 0),
    ]


def test_proposal_shows_both_sides_of_a_match(bank, statement_id, get_proposal):
    [match] = get_proposal(bank, statement_id)["matches"]

    assert match["rule"] == "party_and_date"
    assert (match["statementLines"][0]["date"], match["bookLines"][0]["reference"]) == ("2026-12-06", "RV-1")


def test_proposal_changes_nothing(maker, bank, statement_id, get_proposal):
    get_proposal(bank, statement_id)

    assert bank.get_detail(maker)["supportingBalance"] is None


def test_applying_sets_the_balance_and_leaves_the_work_in_progress(maker, bank, statement_id):
    detail = bank.post_action(maker, "apply-statement", attachmentId=statement_id).json()

    assert (detail["supportingBalance"], detail["status"]) == ("1285.00", "in_progress")


def test_fully_explained_difference_gets_a_note_that_allows_submission(maker, bank, statement_id):
    detail = bank.post_action(maker, "apply-statement", attachmentId=statement_id).json()

    assert detail["notes"][0]["body"] == (
        "Reconciled to statement.csv. 1 of 2 statement lines match the ledger. "
        "The difference of −₹185.00 consists of:\n"
        "Payments not yet cleared (1): −₹200.00\n"
        "On the statement, not in the books (1): ₹15.00"
    )
    assert bank.post_action(maker, "submit").status_code == 200


def test_applying_twice_gives_the_same_items_and_notes(maker, bank, statement_id):
    first = bank.post_action(maker, "apply-statement", attachmentId=statement_id).json()

    second = bank.post_action(maker, "apply-statement", attachmentId=statement_id).json()

    assert (second["reconcilingItems"], second["notes"]) == (first["reconcilingItems"], first["notes"])


def test_applied_statement_is_outdated_after_the_balance_changes(maker, bank, statement_id):
    bank.post_action(maker, "apply-statement", attachmentId=statement_id)

    assert bank.set_balance(maker, "5.00").json()["appliedStatements"][0]["isOutdated"] is True


def test_stale_version_cannot_apply(maker, bank, statement_id):
    response = maker.post(f"{bank.path}/apply-statement", json={"version": 1, "attachmentId": statement_id})

    assert response.status_code == 409


def test_checker_cannot_apply(checker, bank, statement_id):
    assert bank.post_action(checker, "apply-statement", attachmentId=statement_id).status_code == 403


def test_another_reconciliations_file_is_not_found(bank, statement_id, open_reconciliation, get_proposal):
    assert get_proposal(open_reconciliation("Bank", "2026-11"), statement_id)["code"] == "not_found"


def test_file_that_is_still_being_read_says_so(maker, company, bank, get_proposal):
    attachment_id = upload_file(maker, company, reconciliation_id=bank.id).json()["id"]

    assert get_proposal(bank, attachment_id)["code"] == "extraction_pending"


def test_opening_gap_stays_unexplained_and_gets_no_note(maker, bank, attach_statement):
    attachment_id = attach_statement(bank, "950.00", [RECEIPT, CHARGES])

    detail = bank.post_action(maker, "apply-statement", attachmentId=attachment_id).json()

    assert (detail["unexplainedAmount"], detail["notes"]) == ("50.00", [])
    assert detail["appliedStatements"][0]["openingGap"] == "50.00"


def test_longer_statement_is_cut_to_the_period(bank, attach_statement, get_proposal):
    lines = [("2026-11-20", "OLD", "400.00"), RECEIPT, ("2027-01-02", "ORION ALLOYS", "-200.00")]

    proposal = get_proposal(bank, attach_statement(bank, "600.00", lines, heading=""))

    assert (proposal["openingBalance"], proposal["closingBalance"], proposal["lineCount"]) == (
        "1000.00",
        "1300.00",
        1,
    )


@pytest.mark.parametrize(
    ("line", "heading", "expected_code"),
    [
        (RECEIPT, "From 01/12/2026 to 20/12/2026", "ends_early"),
        (("2026-12-02", "FEE", "-5.00"), "", "ends_early"),
        (("2026-11-06", "FEE", "-5.00"), "", "other_period"),
        (("2027-01-06", "FEE", "-5.00"), "From 01/01/2027 to 31/01/2027", "other_period"),
    ],
)
def test_statement_that_misses_the_period_end_sets_no_balance(
    maker, bank, attach_statement, line, heading, expected_code
):
    attachment_id = attach_statement(bank, "1000.00", [line], heading)

    assert (
        bank.post_action(maker, "apply-statement", attachmentId=attachment_id).json()["code"] == expected_code
    )
    assert bank.get_detail(maker)["supportingBalance"] is None


def test_statement_that_lacks_its_last_pages_sets_no_balance(books, bank, attach_statement, get_proposal):
    for day in (10, 15, 20):
        books.add_voucher(f"2026-12-{day}", f"PV-{day}", {"Bank": "-1.00"})

    proposal = get_proposal(bank, attach_statement(bank, "1000.00", [RECEIPT]))

    assert (proposal["closingBalance"], list_flag_codes(proposal)) == (None, ["ends_early"])


def test_quiet_account_without_a_printed_range_can_be_applied(bank, attach_statement, get_proposal):
    proposal = get_proposal(bank, attach_statement(bank, "1000.00", [RECEIPT], heading=""))

    assert (proposal["canApply"], list_flag_codes(proposal)) == (True, ["end_date_assumed"])


def test_entries_before_a_late_start_are_not_items(bank, attach_statement, get_proposal):
    proposal = get_proposal(
        bank, attach_statement(bank, "1300.00", [CHARGES], "From 20/12/2026 to 19/01/2027")
    )

    assert ([item["amount"] for item in proposal["items"]], proposal["openingGap"]) == (
        ["-200.00", "15.00"],
        "0.00",
    )


def test_statement_whose_lines_do_not_match_is_flagged(bank, attach_statement, get_proposal):
    attachment_id = attach_statement(bank, "77.00", [("2026-12-09", "RENT", "-12.00"), CHARGES])

    assert "other_account" in list_flag_codes(get_proposal(bank, attachment_id))


def test_statement_with_many_lines_and_no_matches_cannot_be_applied(maker, bank, attach_statement):
    attachment_id = attach_statement(bank, "77.00", [CHARGES] * 10)

    assert (
        bank.post_action(maker, "apply-statement", attachmentId=attachment_id).json()["code"]
        == "other_account"
    )


def test_changed_account_number_is_flagged(maker, bank, attach_statement, open_reconciliation, get_proposal):
    november = open_reconciliation("Bank", "2026-11")
    november_id = attach_statement(
        november, "900.00", [("2026-11-30", "X", "100.00")], "Account No: 50100001234"
    )
    november.post_action(maker, "apply-statement", attachmentId=november_id)

    attachment_id = attach_statement(bank, "1000.00", [RECEIPT, CHARGES], "Account No: 50100009876")

    assert list_flag_codes(get_proposal(bank, attachment_id)) == ["other_account"]


def test_without_entries_only_the_balance_is_proposed(
    bank, attach_statement, open_reconciliation, get_proposal
):
    november = open_reconciliation("Bank", "2026-11")

    proposal = get_proposal(
        november, attach_statement(november, "900.00", [("2026-11-30", "X", "90.00")], "")
    )

    assert (proposal["closingBalance"], proposal["items"], list_flag_codes(proposal)) == (
        "990.00",
        [],
        ["no_entries"],
    )


def test_entries_that_do_not_tie_are_flagged(books, bank, statement_id, get_proposal):
    books.set_balances("2026-12", {"Bank": "1107.00"})

    proposal = get_proposal(bank, statement_id)

    assert (proposal["unexplainedAmount"], list_flag_codes(proposal)) == ("7.00", ["entries_do_not_tie"])


@pytest.fixture
def overdraft(books, open_reconciliation):
    books.add_account("Overdraft", "short_term_debt")
    books.set_balances("2026-12", {"Overdraft": "700.00"})
    books.add_voucher("2026-12-05", "RV-1", {"Overdraft": "300.00"}, party="Apex Motors")
    return open_reconciliation("Overdraft")


def test_overdraft_is_converted_to_its_natural_sign(overdraft, attach_statement, get_proposal):
    proposal = get_proposal(overdraft, attach_statement(overdraft, "-1000.00", [RECEIPT]))

    assert (proposal["direction"], proposal["closingBalance"], proposal["items"]) == (
        "reversed",
        "700.00",
        [],
    )


def test_maker_can_reverse_the_direction(maker, overdraft, attach_statement):
    attachment_id = attach_statement(overdraft, "-1000.00", [RECEIPT])

    detail = overdraft.post_action(
        maker, "apply-statement", attachmentId=attachment_id, direction="as_printed"
    ).json()

    assert detail["supportingBalance"] == "-700.00"


def test_statement_with_swapped_sides_is_recognized_by_its_amounts(bank, attach_statement, get_proposal):
    attachment_id = attach_statement(bank, "-1000.00", [("2026-12-06", "APEX MOTORS", "-300.00")])

    assert get_proposal(bank, attachment_id)["closingBalance"] == "1300.00"
