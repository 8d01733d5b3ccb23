import pytest

from tests.support.accounts import EMAIL, PASSWORD
from tieout.auth.models import Role
from tieout.auth.users import create_user, deactivate_user, find_user_by_email, update_user
from tieout.errors import RuleViolationError

CREATE_MAKER = ("create-user", EMAIL, "--name", "Asha Rao", "--role", "maker")


@pytest.fixture
def administrator(session, fast_password_hashing):
    return create_user(session, "admin@example.com", "Dev", Role.ADMIN, password=PASSWORD)


@pytest.mark.parametrize(
    "email", ["", "asha", "asha@example", "a b@example.com", "a,b@example.com", "a" * 250 + "@example.com"]
)
def test_malformed_email_is_refused(session, email):
    with pytest.raises(RuleViolationError, match="is not an email address"):
        create_user(session, email, "Asha", Role.MAKER)


def test_email_is_unique_regardless_of_case(user, session):
    with pytest.raises(RuleViolationError, match="already exists"):
        create_user(session, EMAIL.upper(), "Asha", Role.MAKER)


def test_blank_name_is_refused(session):
    with pytest.raises(RuleViolationError, match="A name needs"):
        create_user(session, EMAIL, "  ", Role.MAKER)


def test_last_administrator_cannot_be_deactivated(session, administrator):
    with pytest.raises(RuleViolationError, match="only administrator"):
        deactivate_user(session, administrator)


def test_last_administrator_cannot_take_another_role(session, administrator):
    with pytest.raises(RuleViolationError, match="only administrator"):
        update_user(session, administrator, administrator.email, "Dev", Role.VIEWER, [])


def test_administrator_without_a_password_does_not_replace_the_last_one(session, administrator):
    create_user(session, EMAIL, "Asha", Role.ADMIN)

    with pytest.raises(RuleViolationError, match="only administrator"):
        deactivate_user(session, administrator)


def test_one_of_two_administrators_can_be_deactivated(session, administrator):
    create_user(session, EMAIL, "Asha", Role.ADMIN, password=PASSWORD)

    deactivate_user(session, administrator)

    assert not administrator.is_active


def test_command_reads_the_password_from_stdin(run_cli, device, fast_password_hashing):
    run_cli(*CREATE_MAKER, "--password-stdin", stdin=f"{PASSWORD}\n")

    assert device.log_in().status_code == 200


def test_command_assigns_each_named_company(run_cli, session, company, other_company):
    run_cli(*CREATE_MAKER, "--company", "kaveri works", "--company", "Harbor Supply")

    assert find_user_by_email(session, EMAIL).companies == [other_company, company]


def test_command_refuses_an_unknown_company(run_cli, session):
    result = run_cli(*CREATE_MAKER, "--company", "Missing Ltd")

    assert (result.exit_code, result.stderr) == (1, 'Error: There is no company named "Missing Ltd".\n')
    assert find_user_by_email(session, EMAIL) is None
