from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.conversations import ConversationClient
from tieout.assistant import messaging


@pytest.fixture
def conversation(maker, company):
    return ConversationClient(maker, company)


def list_conversations(user, company):
    return user.get("/conversations", params={"companyId": str(company.id)}).json()


def list_statuses(conversation):
    return [(message["role"], message["status"]) for message in conversation.list_messages()]


def send_with_failure(conversation, monkeypatch):
    def raise_error(*arguments, **options):
        raise RuntimeError("injected failure")

    with monkeypatch.context() as patch:
        patch.setattr(messaging, "compose_reply", raise_error)
        return conversation.send("revenue", clientMessageId="first")


def test_thread_lists_a_question_before_its_answer(conversation):
    answer = conversation.ask("revenue")

    question, stored_answer = conversation.list_messages()
    assert (question["role"], question["text"]) == ("user", "revenue")
    assert stored_answer == answer


def test_most_recently_used_conversation_is_listed_first(conversation, maker, company):
    newer_conversation = ConversationClient(maker, company)

    conversation.ask("revenue")

    assert [row["id"] for row in list_conversations(maker, company)] == [
        conversation.id,
        newer_conversation.id,
    ]


def test_title_is_at_most_80_characters(conversation, maker, company):
    conversation.ask("lorem ipsum " * 30)

    assert len(list_conversations(maker, company)[0]["title"]) <= 80


def test_deleted_conversation_is_not_listed(conversation, maker, company):
    conversation.ask("revenue")

    maker.delete(conversation.path)

    assert list_conversations(maker, company) == []


def test_conversation_is_not_listed_for_another_user(conversation, checker, company):
    assert list_conversations(checker, company) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", "/messages"), ("POST", "/messages"), ("DELETE", "")])
def test_conversation_is_not_found_by_another_user(conversation, checker, method, suffix):
    body = {"text": "revenue", "fiscalYear": 2026, "period": 9}

    assert checker.request(method, conversation.path + suffix, json=body).status_code == 404


def test_conversation_is_not_found_after_company_access_is_removed(conversation, maker, session):
    maker.user.companies = []
    session.commit()

    assert conversation.send("revenue").status_code == 404


def test_conversation_cannot_be_created_for_another_company(maker, other_company):
    assert maker.post("/conversations", json={"companyId": str(other_company.id)}).status_code == 404


def test_blank_message_is_refused(conversation):
    assert conversation.send("  ").json()["code"] == "empty_message"


def test_retried_send_returns_the_first_answer(conversation):
    first_answer = conversation.send("revenue", clientMessageId="first").json()

    assert conversation.send("revenue", clientMessageId="first").json() == first_answer


def test_concurrent_retries_store_one_question_and_one_answer(conversation):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: conversation.send("revenue", clientMessageId="a"), range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert list_statuses(conversation) == [("user", "done"), ("assistant", "done")]


def test_question_is_stored_as_failed_when_its_answer_fails(conversation, monkeypatch):
    response = send_with_failure(conversation, monkeypatch)

    assert response.json()["code"] == "answer_failed"
    assert list_statuses(conversation) == [("user", "failed")]


def test_retry_replaces_the_failed_question(conversation, monkeypatch):
    send_with_failure(conversation, monkeypatch)

    conversation.send("revenue", clientMessageId="first")

    assert list_statuses(conversation) == [("user", "done"), ("assistant", "done")]
