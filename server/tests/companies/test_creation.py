import pytest

from tieout.companies.service import get_company_by_name


@pytest.fixture
def create_company(run_cli):
    def create(name="Nilgiri Tea", currency="INR", start_month=4):
        return run_cli(
            "create-company", name, "--currency", currency, "--fiscal-year-start-month", start_month
        )

    return create


def test_command_stores_the_normalized_company(create_company, session):
    create_company(" Nilgiri Tea ", "inr")

    company = get_company_by_name(session, "Nilgiri Tea")
    assert (company.name, company.currency, company.fiscal_year_start_month) == ("Nilgiri Tea", "INR", 4)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"name": " "}, "A company name needs"),
        ({"name": "KAVERI WORKS"}, "already exists"),
        ({"currency": "Rupee"}, "is not a currency code"),
        ({"start_month": 0}, "month 1 to 12, not 0"),
        ({"start_month": 13}, "month 1 to 12, not 13"),
    ],
)
def test_command_refuses_invalid_fields(create_company, company, fields, expected_message):
    result = create_company(**fields)

    assert result.exit_code == 1
    assert expected_message in result.stderr
