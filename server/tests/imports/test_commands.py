import json

import pytest

from tests.support.imports import PLAIN_BALANCES, PLAIN_ENTRIES, SAMPLE_DIRECTORY

UNBALANCED = "Account,Debit,Credit\nCash,500,\nSales,,400"


@pytest.fixture
def import_balances(run_cli, balances, company):
    def run(content, *arguments):
        return run_cli("import-balances", balances.write_file(content), "--company", company.name, *arguments)

    return run


def test_import_balances_prints_count_and_totals_as_json(import_balances):
    result = json.loads(import_balances(SAMPLE_DIRECTORY / "trial-balance-xero.csv", "--json").stdout)
    assert (result["glGroupCount"], result["totalDebits"], result["totalCredits"]) == (
        36,
        "138841531.90",
        "138841531.90",
    )


def test_import_entries_prints_count_and_totals_as_json(run_cli, import_balances, company):
    import_balances(PLAIN_BALANCES)
    output = run_cli("import-entries", PLAIN_ENTRIES, "--company", company.name, "--json")
    result = json.loads(output.stdout)
    assert (result["entryCount"], result["totalDebits"]) == (428, "37146604.38")


def test_refusal_exits_1_and_names_the_flag(import_balances):
    result = import_balances(UNBALANCED, "--period", "2026-04")
    assert result.exit_code == 1
    assert "differ by ₹100.00. (Use --allow-unbalanced.)" in result.stderr


def test_dry_run_exits_0_and_lists_problems(import_balances):
    result = import_balances(UNBALANCED, "--dry-run", "--json")
    assert result.exit_code == 0
    assert [problem["code"] for problem in json.loads(result.stdout)["problems"]] == [
        "missing_period",
        "unbalanced",
    ]


def test_dry_run_writes_nothing(import_balances, balances):
    result = import_balances(SAMPLE_DIRECTORY / "trial-balance-xero.csv", "--dry-run")
    assert "Dec 2026: 36 GL groups" in result.stdout
    assert balances.get_types() == {}


def test_options_correct_columns_and_types(import_balances, balances):
    options = ["--period", "2026-04", "--column", "B=amount", "--type", "Zephyr=revenue"]
    import_balances("Konto,Saldo\nCash,5\nZephyr,-5", *options)
    assert balances.get_balances("2026-04") == {"Cash": "5.00", "Zephyr": "5.00"}


def test_invalid_period_is_refused(import_balances):
    result = import_balances(UNBALANCED, "--period", "2026-13")
    assert (result.exit_code, "2026-13" in result.stderr) == (1, True)
