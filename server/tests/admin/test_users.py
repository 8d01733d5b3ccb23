from tests.support.admin_site import get_text
from tieout.auth.users import find_user_by_email

NEW_USER = {"display_name": "Kiran Shah", "email": "kiran@example.com", "role": "checker"}


def test_user_is_created_with_role_and_company(browser, session, company):
    browser.post("/users/new", NEW_USER | {"company_ids": str(company.id)})

    user = find_user_by_email(session, "kiran@example.com")
    assert (user.role, user.companies, user.password_hash) == ("checker", [company], None)


def test_new_user_is_mailed_instructions(browser, run_jobs, smtp_server):
    browser.post("/users/new", NEW_USER)
    run_jobs()

    assert '"Forgot password" and enter kiran@example.com' in smtp_server.messages[0].get_content()


def test_instructions_can_be_sent_again(browser, maker, run_jobs, smtp_server):
    browser.post(f"/users/{maker.user.id}/invite")
    run_jobs()

    assert [message["To"] for message in smtp_server.messages] == ["asha@example.com"]


def test_refused_form_keeps_what_was_typed(browser):
    response = browser.post("/users/new", NEW_USER | {"email": "kiran"})

    assert "is not an email address" in get_text(response)
    assert 'value="Kiran Shah"' in response.text


def test_name_is_shown_as_text(browser):
    response = browser.post("/users/new", NEW_USER | {"display_name": "<b>Kiran</b>"})

    assert "&lt;b&gt;Kiran&lt;/b&gt;" in response.text


def test_nul_character_is_refused(browser):
    assert browser.post("/users/new", NEW_USER | {"display_name": "Kiran\x00"}).status_code == 422


def test_company_access_is_replaced(browser, maker, other_company):
    browser.post(f"/users/{maker.user.id}", NEW_USER | {"company_ids": str(other_company.id)})

    assert [company["name"] for company in maker.get("/companies").json()] == ["Harbor Supply"]


def test_refused_change_saves_no_field(browser, maker, session):
    browser.post(f"/users/{maker.user.id}", NEW_USER | {"display_name": " "})

    assert find_user_by_email(session, "kiran@example.com") is None


def test_deactivated_user_is_signed_out(browser, maker):
    browser.post(f"/users/{maker.user.id}/deactivate")

    assert maker.get("/companies").status_code == 401


def test_user_can_be_reactivated(browser, maker):
    browser.post(f"/users/{maker.user.id}/deactivate")

    assert "Deactivated" not in get_text(browser.post(f"/users/{maker.user.id}/reactivate"))


def test_last_administrator_cannot_deactivate_themselves(browser, administrator):
    assert "only administrator" in get_text(browser.post(f"/users/{administrator.id}/deactivate"))
    assert browser.is_signed_in()


def test_search_lists_only_matching_users(browser, maker, checker):
    text = get_text(browser.get("/users", params={"search": "ROH"}))

    assert ("rohan@example.com" in text, "asha@example.com" in text) == (True, False)
