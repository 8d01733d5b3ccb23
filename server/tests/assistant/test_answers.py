"""The books repeat data/monthly-vouchers.csv, multiplied by 118 in October 2026 up to 120 in December."""

import pytest

from tests.support.assistant_books import read_rows


def list_values(answer):
    return [figure["value"] for figure in answer["figures"]]


def list_rows(answer):
    return [(row["label"], row["value"]) for row in answer["table"]["rows"]]


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("electricity in december", "25200.00"),
        ("revenue this quarter", "6783000.00"),
        ("gross profit in december", "1596000.00"),
        ("purchases from Greenfield in december", "120000.00"),
        ("purchases from Greenfield in december including gst", "141600.00"),
        ("falcon bills in december including gst", "24000.00"),
        ("paid to Iyer & Menon in december", "36000.00"),
        ("received from Malabar in december", "1296000.00"),
        ("what do we owe Prime Cartons", "101640.00"),
        ("tds deducted in december", "17640.00"),
        ("tds deposited in december", "16800.00"),
        ("194C in december", "1680.00"),
        ("output gst in december", "259200.00"),
        ("input gst in december", "171720.00"),
        ("reverse charge in december", "4320.00"),
        ("net gst in december", "91800.00"),
        ("gst deposited in december", "87480.00"),
        ("gross margin in december", "70.00"),
        ("term loan repaid in december", "30000.00"),
        ("average monthly electricity this quarter", "24990.00"),
        ("export sales as a percentage of revenue", "36.84"),
        ("total rent in december", "120000.00"),
        ("opex excluding salaries in december", "329160.00"),
        ("how many bills did prime cartons send this quarter", "3"),
        ("how many vendors did we pay in december", "5"),
    ],
)
def test_first_figure_is_the_one_asked_for(ask, question, expected):
    assert list_values(ask(question))[0] == expected


def test_answer_restates_its_subject_and_range(ask):
    answer = ask("tds for greenfield this quarter")

    assert answer["text"].startswith(
        "You deducted ₹35,700.00 of TDS from Greenfield Properties LLP in Oct–Dec 2026."
    )


def test_party_figure_cites_each_month_of_the_ledger(ask):
    citations = ask("tds for greenfield this quarter")["citations"]

    assert [(row["glGroupName"], row["period"], row["amount"], row["partyName"]) for row in citations] == [
        ("TDS Payable", 7, "11800.00", "Greenfield Properties LLP"),
        ("TDS Payable", 8, "11900.00", "Greenfield Properties LLP"),
        ("TDS Payable", 9, "12000.00", "Greenfield Properties LLP"),
    ]


def test_figure_of_zero_is_cited(ask):
    answer = ask("TDS deducted from Prime Cartons")

    assert [(row["glGroupName"], row["amount"]) for row in answer["citations"]] == [("TDS Payable", "0.00")]


def test_change_gives_the_change_then_both_amounts_then_the_percentage(ask):
    assert list_values(ask("electricity mom change")) == ["210.00", "25200.00", "24990.00", "0.84"]


def test_comparison_gives_both_amounts_in_the_order_asked(ask):
    assert list_values(ask("electricity october vs december"))[:2] == ["24780.00", "25200.00"]


def test_comparison_of_unequal_ranges_says_so(ask):
    assert "This compares 9 months with 12." in ask("revenue this year vs last year")["text"]


def test_ranking_lists_parties_largest_first(ask):
    assert list_rows(ask("top 2 vendors in december")) == [
        ("Sri Lakshmi Agro Mills", "600000.00"),
        ("Greenfield Properties LLP", "120000.00"),
    ]


def test_tds_is_split_by_section(ask):
    assert list_rows(ask("tds by section in december")) == [
        ("194I", "12000.00"),
        ("194J", "3600.00"),
        ("194C", "1680.00"),
        ("194H", "360.00"),
    ]


def test_trend_charts_each_month(ask):
    points = ask("electricity month by month this quarter")["chart"]["points"]

    assert [(point["label"], point["value"]) for point in points] == [
        ("Oct", "24780.00"),
        ("Nov", "24990.00"),
        ("Dec", "25200.00"),
    ]


def test_trend_leaves_a_gap_for_a_month_that_was_not_imported(ask):
    points = ask("monthly electricity from march 2025 to april 2025")["chart"]["points"]

    assert [point["value"] for point in points] == [None, "21000.00"]


def test_ratio_shows_its_inputs(ask):
    assert "Gross profit of ₹15,96,000.00 ÷ Revenue of ₹22,80,000.00" in ask("december gross margin")["text"]


def test_net_gst_says_that_it_is_not_the_cash_due(ask):
    assert "not the cash due" in ask("net gst in december")["text"]


def test_change_of_a_ledger_is_explained_by_its_parties(ask):
    assert list_rows(ask("why did office rent change"))[0] == ("Greenfield Properties LLP", "600.00")


def test_change_of_profit_is_explained_by_signed_effects(ask):
    assert list_rows(ask("why did gross profit change"))[:3] == [
        ("Domestic Sales", "10000.00"),
        ("Export Sales", "7000.00"),
        ("Raw Materials Consumed", "-4800.00"),
    ]


def test_largest_entries_are_listed_with_their_vouchers(ask):
    row = ask("largest entries in carriage outward this quarter")["table"]["rows"][0]

    assert (row["value"], row["detail"]) == ("48000.00", "10 Dec 2026 · PI-3/2612")


def test_summary_starts_with_revenue_and_profit(ask):
    assert ask("summarise december")["text"].startswith(
        "In Dec 2026 revenue was ₹22.80 lakh and the net profit"
    )


def test_help_lists_what_can_be_asked(ask):
    assert "GST, TDS" in ask("what can you do?")["text"]


def test_missing_period_is_named(ask):
    assert ask("debtors as on 31 march 2024")["text"].startswith(
        "The trial balance for Mar 2024 has not been imported."
    )


def test_ambiguous_name_offers_the_candidates_as_chips(ask):
    assert ask("patel outstanding")["suggestions"] == ["Patel Roadlines", "Patel Supermarkets"]


@pytest.mark.parametrize(
    "question",
    [
        "tds for greenfield this quarter",
        "tds this year",
        "revenue in november",
        "net profit",
        "debtors",
        "creditors",
        "input gst for Q2",
        "purchases from prime cartons",
        "paid to prime cartons in H1",
        "sales to malabar",
        "what does malabar owe us",
        "what do we owe falcon",
        "current ratio",
        "electricity mom",
        "why did electricity change",
        "summarise december",
        "patel outstanding",
        "revenue for march 2023",
        "prime cartons",
        "gst for november",
        "what margin are we making",
    ],
)
def test_every_chip_is_answered(ask, question):
    chips = ask(question)["suggestions"]

    assert {ask(question, chip)["outcome"] for chip in chips} == {"answered"}


@pytest.mark.parametrize("name", [account["Name"] for account in read_rows("accounts.csv")])
def test_every_ledger_can_be_asked_about_by_its_name(ask, name):
    assert {row["glGroupName"] for row in ask(f"Why did {name} change this month?")["citations"]} == {name}


def test_starter_questions_name_the_largest_change_and_vendor(regression_user, regression_ledger):
    context = {"companyId": str(regression_ledger.company.id), "fiscalYear": 2026, "period": 9}

    texts = [row["text"] for row in regression_user.get("/starter-questions", params=context).json()]

    assert texts[2:4] == [
        "Why did Domestic Sales change in December?",
        "How much has Sri Lakshmi Agro Mills billed us this year?",
    ]
