import pytest

ITEM = {"date": "2026-12-21", "description": "Cheque in the post", "amount": "-200.00"}
JANUARY_HEADING = "From 01/01/2027 to 31/01/2027"


def list_amounts(items):
    return [item["amount"] for item in items]


def update_item(user, reconciliation, item_id, **fields):
    version = reconciliation.get_detail(user)["version"]
    return user.patch(f"{reconciliation.path}/items/{item_id}", json={"version": version, **ITEM, **fields})


def remove_item(user, reconciliation, item_id):
    version = reconciliation.get_detail(user)["version"]
    return user.delete(f"{reconciliation.path}/items/{item_id}", params={"version": version})


@pytest.fixture
def item_id(maker, bank):
    return bank.post_action(maker, "items", **ITEM).json()["reconcilingItems"][0]["id"]


@pytest.fixture
def apply_december(maker, bank, attach_statement):
    """Applying leaves a cheque of 200.00 and charges of 15.00 open."""
    lines = [("2026-12-06", "APEX MOTORS", "300.00"), ("2026-12-31", "SMS CHARGES", "-15.00")]
    attachment_id = attach_statement(bank, "1000.00", lines)
    return lambda: bank.post_action(maker, "apply-statement", attachmentId=attachment_id).json()


@pytest.fixture
def january(books, bank, open_reconciliation):
    """The only entry books December's charges."""
    books.set_balances("2027-01", {"Bank": "1085.00"})
    books.add_voucher("2027-01-25", "JV-1", {"Bank": "-15.00"}, narration="Bank charges")
    return open_reconciliation("Bank", "2027-01")


@pytest.fixture
def apply_january(maker, january, attach_statement):
    attachment_id = attach_statement(
        january, "1285.00", [("2027-01-04", "CHQ 000451", "-200.00")], JANUARY_HEADING
    )
    return lambda: january.post_action(maker, "apply-statement", attachmentId=attachment_id).json()


def test_unexplained_amount_is_the_difference_less_the_items(maker, bank, item_id):
    assert bank.set_balance(maker, "1350.00").json()["unexplainedAmount"] == "-50.00"


def test_manual_item_has_an_age_and_starts_the_work(maker, bank, item_id):
    detail = bank.get_detail(maker)

    assert (detail["reconcilingItems"][0]["ageDays"], detail["status"]) == (10, "in_progress")


def test_item_can_be_edited(maker, bank, item_id):
    assert list_amounts(update_item(maker, bank, item_id, amount="7").json()["reconcilingItems"]) == ["7.00"]


def test_item_can_be_removed(maker, bank, item_id):
    assert remove_item(maker, bank, item_id).json()["reconcilingItems"] == []


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"amount": "0"}, "item_amount_required"),
        ({"description": " "}, "item_description_required"),
        ({"date": "2027-01-01"}, "item_date_invalid"),
    ],
)
def test_invalid_item_is_refused(maker, bank, fields, expected_code):
    assert bank.post_action(maker, "items", **ITEM | fields).json()["code"] == expected_code


def test_submitted_items_are_frozen(maker, bank, item_id):
    bank.submit_without_difference(maker)

    assert remove_item(maker, bank, item_id).json()["code"] == "already_submitted"


def test_statement_does_not_repeat_an_item_that_was_added_by_hand(item_id, apply_december):
    items = apply_december()["reconcilingItems"]

    assert [(item["source"], item["amount"]) for item in items] == [
        ("manual", "-200.00"),
        ("statement", "15.00"),
    ]


def test_open_items_are_carried_forward_with_their_age(maker, apply_december, january):
    apply_december()

    items = january.get_detail(maker)["reconcilingItems"]

    assert [(item["ageDays"], item["isCarriedForward"]) for item in items] == [(33, True), (31, True)]


def test_carried_items_clear_against_the_next_statement_and_entries(apply_december, apply_january):
    apply_december()

    detail = apply_january()

    assert (detail["reconcilingItems"], detail["unexplainedAmount"]) == ([], "0.00")
    assert list_amounts(detail["clearedItems"]) == ["-200.00", "15.00"]


def test_clearing_leaves_the_earlier_record_unchanged(maker, bank, apply_december, apply_january):
    december = apply_december()

    apply_january()

    assert bank.get_detail(maker) == december


def test_cleared_items_stay_cleared_when_either_statement_is_applied_again(apply_december, apply_january):
    apply_december()
    apply_january()

    apply_december()

    assert apply_january()["reconcilingItems"] == []


def test_applied_statement_is_outdated_when_an_earlier_period_gains_items(
    maker, apply_december, apply_january, january
):
    apply_january()

    apply_december()

    assert january.get_detail(maker)["appliedStatements"][0]["isOutdated"] is True


def test_applied_statement_that_cleared_the_carried_items_is_current(apply_december, apply_january):
    apply_december()

    assert apply_january()["appliedStatements"][0]["isOutdated"] is False


def test_cleared_items_are_not_carried_further(
    maker, books, apply_december, apply_january, open_reconciliation
):
    apply_december()
    apply_january()
    books.set_balances("2027-02", {"Bank": "1085.00"})

    detail = open_reconciliation("Bank", "2027-02").get_detail(maker)

    assert (detail["reconcilingItems"], detail["clearedItems"]) == ([], [])


def test_manual_item_clears_when_it_is_booked(maker, bank, apply_january):
    bank.post_action(maker, "items", **ITEM | {"amount": "15.00"})

    assert list_amounts(apply_january()["clearedItems"]) == ["15.00"]


def test_cancelled_cheque_clears_against_its_reversal(
    maker, books, apply_december, january, attach_statement
):
    apply_december()
    books.add_voucher("2027-01-20", "JV-2", {"Bank": "200.00"}, party="Orion Alloys", reference="000451")
    attachment_id = attach_statement(
        january, "1285.00", [("2027-01-31", "INTEREST", "1.00")], JANUARY_HEADING
    )

    detail = january.post_action(maker, "apply-statement", attachmentId=attachment_id).json()

    assert list_amounts(detail["reconcilingItems"]) == ["-1.00"]


def test_removing_a_carried_item_clears_it_only_in_the_later_period(maker, bank, item_id, january):
    detail = remove_item(maker, january, item_id).json()

    assert (detail["reconcilingItems"], list_amounts(detail["clearedItems"])) == ([], ["-200.00"])
    assert list_amounts(bank.get_detail(maker)["reconcilingItems"]) == ["-200.00"]


def test_submitted_work_no_longer_follows_the_earlier_period(maker, bank, item_id, january):
    january.submit_without_difference(maker)

    update_item(maker, bank, item_id, amount="7.00")
    bank.post_action(maker, "items", **ITEM)

    assert list_amounts(january.get_detail(maker)["reconcilingItems"]) == ["-200.00"]


def test_expense_items_end_with_the_fiscal_year(maker, books, open_reconciliation):
    books.add_account("Rent", "operating_expense")
    books.set_balances("2027-03", {"Rent": "1200.00"})
    books.set_balances("2027-04", {"Rent": "100.00"})
    assert open_reconciliation("Rent", "2027-03").post_action(maker, "items", **ITEM).status_code == 200

    assert open_reconciliation("Rent", "2027-04").get_detail(maker)["reconcilingItems"] == []
