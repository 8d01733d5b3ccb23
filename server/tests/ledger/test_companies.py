def test_lists_only_accessible_companies(maker, other_company):
    assert [company["name"] for company in maker.get("/companies").json()] == ["Kaveri Works"]


def test_imported_periods_are_fiscal_and_oldest_first(maker, books):
    books.set_balances("2027-01", {})
    books.set_balances("2026-03", {})

    (company,) = maker.get("/companies").json()

    assert company["importedPeriods"] == [
        {"fiscalYear": 2025, "period": 12},
        {"fiscalYear": 2026, "period": 10},
    ]
