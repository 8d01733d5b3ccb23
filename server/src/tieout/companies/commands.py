from typing import Annotated

import typer

from tieout.audit.log import format_fields, record_action
from tieout.companies.service import create_company, describe_company
from tieout.console import open_command_session


def create_company_command(
    name: str,
    currency: Annotated[str, typer.Option(help="ISO 4217 code, such as INR.")],
    fiscal_year_start_month: Annotated[int, typer.Option(help="1 for January, 4 for April.")],
) -> None:
    """Create a company."""
    with open_command_session() as session:
        company = create_company(session, name, currency, fiscal_year_start_month)
        record_action(
            session, None, "Created company", company.name, format_fields(describe_company(company))
        )
    typer.echo(f"Created company {company.name}.")
