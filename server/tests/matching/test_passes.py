from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tieout.matching.lines import MatchLine, sum_amounts
from tieout.matching.names import NameIndex
from tieout.matching.passes import match_lines


def build_line(day, amount, description="", **fields):
    return MatchLine(date(2026, 12, day), Decimal(amount), description, **fields)


def list_matched_indexes(entries, lines):
    """Return the indexes of the entries and of the statement lines of each match."""
    return sorted(
        (sorted(map(entries.index, match.book_lines)), sorted(map(lines.index, match.statement_lines)))
        for match in match_lines(entries, lines)
    )


def test_reference_outranks_a_nearer_date():
    entries = [build_line(1, "-500", reference="000123"), build_line(20, "-500")]
    lines = [build_line(20, "-500", "CHQ PAID 123456/0000000123")]

    assert list_matched_indexes(entries, lines) == [([0], [0])]


def test_equal_reference_with_another_amount_is_no_match():
    assert (
        match_lines(
            [build_line(1, "-500", reference="N123456")], [build_line(1, "-501", reference="N123456")]
        )
        == []
    )


def test_different_cheque_numbers_are_no_match():
    assert (
        match_lines([build_line(1, "-500", reference="000123")], [build_line(2, "-500", reference="000124")])
        == []
    )


def test_other_transfer_number_in_the_description_is_no_match():
    entry = build_line(1, "-500", reference="N519189492430", party="Orion Alloys")

    assert match_lines([entry], [build_line(2, "-500", "IMPS/N280833275047/ORION ALLOYS")]) == []


def test_party_decides_between_equal_amounts():
    entries = [
        build_line(3, "-500", party="Sharma Transport"),
        build_line(3, "-500", party="Sharma & Rao Associates"),
    ]
    lines = [build_line(4, "-500", "NEFT DR-SHARMA & RAO ASSOC")]

    assert list_matched_indexes(entries, lines) == [([1], [0])]


def test_line_that_names_another_party_is_no_match():
    entries = [build_line(3, "-500", party="Orion Alloys"), build_line(3, "-70", party="Nandi Packaging")]

    assert match_lines(entries, [build_line(4, "-500", "NEFT NANDI PACKAGING")]) == []


def test_identical_payments_are_matched_one_by_one():
    entries = [build_line(3, "-500", party="Orion Alloys") for _ in range(3)]
    lines = [build_line(4, "-500", "ORION ALLOYS") for _ in range(2)]

    assert list_matched_indexes(entries, lines) == [([0], [0]), ([1], [1])]


def test_line_that_fits_two_parties_stays_unmatched():
    entries = [build_line(3, "-500", party="Orion Alloys"), build_line(3, "-500", party="Nandi Packaging")]

    assert match_lines(entries, [build_line(4, "-500", "TRANSFER")]) == []


def test_payroll_run_matches_although_its_lines_name_nobody():
    entries = [build_line(3, "-500", party=name) for name in ("Anil", "Bina", "Chetan")]

    assert len(match_lines(entries, [build_line(3, "-500", "SALARY") for _ in range(3)])) == 3


def test_line_long_before_its_entry_is_no_match():
    assert match_lines([build_line(30, "-500", party="Lakeview")], [build_line(2, "-500", "LAKEVIEW")]) == []


def test_carried_item_clears_after_any_delay():
    cheque = MatchLine(date(2026, 9, 3), Decimal("-500"), party="Orion Alloys", carried_item_id=uuid4())

    assert len(match_lines([cheque], [build_line(20, "-500", "CLEARING")])) == 1


def test_several_entries_match_one_line():
    entries = [build_line(10, amount, party="Apex Motors") for amount in ("100", "250", "999")]

    assert list_matched_indexes(entries, [build_line(11, "350", "APEX MOTORS-BULK")]) == [([0, 1], [0])]


def test_several_lines_match_one_entry():
    lines = [build_line(10, "-590", "SMS CHARGES"), build_line(10, "-106.20", "GST")]

    assert list_matched_indexes([build_line(10, "-696.20", "Fees")], lines) == [([0], [0, 1])]


def test_entry_matches_its_parts_when_only_some_name_the_party():
    lines = [
        build_line(10, "-300", "ORION ALLOYS"),
        build_line(10, "-45", "FEE"),
        build_line(10, "-200", "NEFT"),
    ]

    assert list_matched_indexes([build_line(9, "-500", party="Orion Alloys")], lines) == [([0], [0, 2])]


def test_entry_matches_the_net_of_one_day():
    lines = [build_line(5, "8000", "INTEREST"), build_line(5, "-28000", "INSTALMENT")]

    assert list_matched_indexes([build_line(5, "-20000", "Principal")], lines) == [([0], [0, 1])]


def test_two_fitting_combinations_stay_unmatched():
    entries = [build_line(10, amount, party="Apex Motors") for amount in ("100", "400", "200", "300")]

    assert match_lines(entries, [build_line(11, "500", "APEX MOTORS")]) == []


def test_large_batch_matches_by_its_shared_reference():
    entries = [build_line(5 + index, -100 - index, reference="PAY7781") for index in range(10)]

    assert list_matched_indexes(entries, [build_line(20, "-1045", "BULK PAY7781")]) == [
        (list(range(10)), [0])
    ]


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("NEFT DR-DECCAN STEEL TRADE", {"M/s Deccan Steel Traders"}),
        ("IMPS/991/DECCANSTEELTRADERS/HDFC", {"M/s Deccan Steel Traders"}),
        ("UPI APEX PVT LTD", {"Apex Limited"}),
        ("CAPEX REFUND", set()),
        ("DECCAN", set()),
    ],
)
def test_names_are_found_as_banks_print_them(text, expected_names):
    assert NameIndex(["M/s Deccan Steel Traders", "Apex Limited"]).find_names(text) == expected_names


random_lines = st.lists(
    st.builds(
        build_line,
        st.integers(1, 31),
        st.sampled_from(["-300", "-200", "-100", "100", "200", "300"]),
        st.sampled_from(["", "APEX MOTORS", "ORION ALLOYS 100200"]),
        reference=st.sampled_from(["", "100200", "100201"]),
        party=st.sampled_from(["", "Apex Motors", "Orion Alloys"]),
    ),
    max_size=12,
)


@given(random_lines, random_lines)
def test_each_line_matches_at_most_once(entries, lines):
    matched_lines = [
        line for match in match_lines(entries, lines) for line in match.book_lines + match.statement_lines
    ]

    assert len(matched_lines) == len(set(matched_lines))


@given(random_lines, random_lines)
def test_both_sides_of_a_match_have_the_same_total(entries, lines):
    for match in match_lines(entries, lines):
        assert sum_amounts(match.book_lines) == sum_amounts(match.statement_lines)
