"""Example files in the plain layouts, for books that no supported export covers."""

from tieout.imports.schemas import ImportKind

_TEMPLATE_LINES = {
    ImportKind.BALANCES: (
        "Period,Code,Name,Type,GL Group,Debit,Credit",
        "2026-04,1010,Current Account,cash_and_bank,Cash and Bank,150000.00,",
        "2026-04,1020,Petty Cash,cash_and_bank,Cash and Bank,5000.00,",
        "2026-04,2010,Trade Payables,payables,,,18000.00",
        "2026-04,2200,TDS Payable,tds_payable,,,2000.00",
        "2026-04,3010,Share Capital,equity,,,155000.00",
        "2026-04,6020,Rent,operating_expense,,20000.00,",
    ),
    ImportKind.ENTRIES: (
        "Date,Voucher,Code,Party,Narration,Reference,TDS Section,Debit,Credit",
        "2026-04-05,PI-001,6020,Example Estates,Rent for April,INV-17,,20000.00,",
        "2026-04-05,PI-001,2200,Example Estates,Rent for April,INV-17,194I,,2000.00",
        "2026-04-05,PI-001,2010,Example Estates,Rent for April,INV-17,,,18000.00",
    ),
}


def build_template(kind: ImportKind) -> str:
    return "".join(f"{line}\r\n" for line in _TEMPLATE_LINES[kind])
