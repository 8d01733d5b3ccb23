import pytest

from tests.support.statements import list_amounts, read_rows
from tieout.statements.statement import InvalidStatementError


def read_scan(second_line, third_line="03/12/2026,Nandi,50.00,,1100.50"):
    rows = ["Date,Narration,Debit,Credit,Balance", "01/12/2026,Apex,,250.50,1250.50", second_line, third_line]
    return read_rows(*rows, is_scanned=True)


def test_misread_balance_is_ignored_when_the_next_one_confirms_the_amounts():
    assert list_amounts(read_scan("02/12/2026,Orion,100.00,,1750.50")) == ["250.50", "-100.00", "-50.00"]


def test_misread_amount_is_refused():
    with pytest.raises(InvalidStatementError, match="does not follow"):
        read_scan("02/12/2026,Orion,700.00,,1150.50")


def test_misread_last_balance_is_refused():
    with pytest.raises(InvalidStatementError, match="does not follow"):
        read_scan("02/12/2026,Orion,100.00,,1150.50", "03/12/2026,Nandi,50.00,,1700.50")
