import pytest

from tests.support.accounts import EMAIL, PASSWORD, Device
from tieout.auth.models import Role
from tieout.auth.users import create_user


@pytest.fixture
def user(session, company, fast_password_hashing):
    user = create_user(session, EMAIL, "Asha Rao", Role.MAKER, [company], PASSWORD)
    session.commit()
    return user


@pytest.fixture
def device(client):
    return Device(client)
