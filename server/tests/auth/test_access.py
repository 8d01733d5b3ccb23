import pytest
from pydantic import SecretStr
from sqlalchemy import select

from tieout.auth.models import AuthSession, Role
from tieout.auth.tokens import encode_access_token
from tieout.auth.users import deactivate_user, update_user


def list_reconciliations(user_client, company):
    parameters = {"companyId": str(company.id), "fiscalYear": 2026, "period": 9}
    return user_client.get("/reconciliations", params=parameters)


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer malformed"}, {"Authorization": "Basic YQ=="}]
)
def test_call_without_a_valid_token_is_unauthenticated(client, headers):
    assert client.get("/companies", headers=headers).status_code == 401


def test_token_signed_with_another_key_is_unauthenticated(maker, session):
    maker.access_token = encode_access_token(session.scalar(select(AuthSession.id)), SecretStr("x" * 32))

    assert maker.get("/companies").status_code == 401


def test_administrator_is_forbidden(create_user_client):
    assert create_user_client("Dev", "admin").get("/companies").status_code == 403


def test_unassigned_company_is_not_found(maker, other_company):
    assert list_reconciliations(maker, other_company).status_code == 404


def test_deactivation_takes_effect_on_the_next_call(maker, session):
    deactivate_user(session, maker.user)
    session.commit()

    assert maker.get("/companies").status_code == 401


def test_reactivation_does_not_restore_earlier_sessions(maker, session):
    deactivate_user(session, maker.user)
    maker.user.is_active = True
    session.commit()

    assert maker.get("/companies").status_code == 401


def test_removed_company_access_takes_effect_on_the_next_call(maker, session, company):
    update_user(session, maker.user, maker.user.email, "Asha", Role.MAKER, [])
    session.commit()

    assert list_reconciliations(maker, company).status_code == 404


def test_role_change_takes_effect_on_the_next_call(maker, session, company, books):
    books.add_account("Bank", "cash_and_bank")
    books.set_balances("2026-12", {"Bank": "1000"})

    update_user(session, maker.user, maker.user.email, "Asha", Role.VIEWER, [company])
    session.commit()

    path = f"/reconciliations/{books.get_reconciliation_id('Bank', '2026-12')}/notes"
    assert maker.post(path, json={"body": "Checked"}).status_code == 403
