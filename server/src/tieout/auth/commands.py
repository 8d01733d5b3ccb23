import sys
from typing import Annotated

import typer

from tieout.audit.log import format_fields, record_action
from tieout.auth.models import Role
from tieout.auth.users import create_user, describe_user
from tieout.companies.service import get_company_by_name
from tieout.console import open_command_session


def create_user_command(
    email: str,
    name: Annotated[str, typer.Option(help="The name that other users see.")],
    role: Annotated[Role, typer.Option()],
    company_names: Annotated[
        list[str] | None, typer.Option("--company", help="A company that the user can access. Repeatable.")
    ] = None,
    should_read_password: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a user. Without --password-stdin, they set a password with "Forgot password"."""
    password = _read_password() if should_read_password else None
    with open_command_session() as session:
        companies = [get_company_by_name(session, company_name) for company_name in company_names or []]
        user = create_user(session, email, name, role, companies, password)
        record_action(session, None, "Created user", user.email, format_fields(describe_user(user)))
    typer.echo(f"Created {user.role} {user.email}.")


def _read_password() -> str:
    if sys.stdin.isatty():
        return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))
    return sys.stdin.readline().rstrip("\r\n")
