import pytest

from tests.support.accounts import PASSWORD
from tests.support.admin_site import ADMINISTRATOR_EMAIL, SiteBrowser
from tieout.auth.models import Role
from tieout.auth.users import create_user


@pytest.fixture
def administrator(session, fast_password_hashing):
    user = create_user(session, ADMINISTRATOR_EMAIL, "Devika Iyer", Role.ADMIN, password=PASSWORD)
    session.commit()
    return user


@pytest.fixture
def anonymous_browser(client, administrator):
    return SiteBrowser(client)


@pytest.fixture
def browser(anonymous_browser):
    anonymous_browser.sign_in()
    return anonymous_browser
