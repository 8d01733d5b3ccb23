"""Attachments beside the books, in later turns, and over the life of a message."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.attachments import read_sample
from tests.support.documents import DocumentConversation, add_vendor_books, build_text_pdf
from tieout.assistant import extraction_wait, messaging

STATEMENT = {
    "statement.pdf": build_text_pdf(
        "Sharma Transport",
        ["Date", "Bill No.", "Taxable Value", "TDS"],
        ["05-10-2026", "PI-001047", "58,296.89", "1,166.00"],
        ["12-11-2026", "PI-001080", "20,000.00", "450.00"],
    )
}


@pytest.fixture
def conversation(maker, company, books, run_jobs):
    add_vendor_books(books)
    return DocumentConversation(maker, company, run_jobs)


def list_values(answer):
    return [figure["value"] for figure in answer["figures"]]


def test_books_figure_for_the_documents_range_stands_beside_the_documents(conversation):
    answer = conversation.ask_with_files("What is the TDS total for Sharma Transport?", STATEMENT)

    assert list_values(answer) == ["1566.00", "1616.00", "-50.00"]


def test_books_and_document_are_cited_separately(conversation):
    answer = conversation.ask_with_files("TDS for Sharma? Does it agree with this?", STATEMENT)

    assert [citation["amount"] for citation in answer["citations"]] == ["1166.00", "400.00"]
    assert [(item["page"], item["amount"]) for item in answer["attachmentCitations"]] == [(1, "1616.00")]


def test_range_of_the_question_applies_to_both_sides(conversation):
    answer = conversation.ask_with_files("TDS for Sharma Transport in October", STATEMENT)

    assert list_values(answer) == ["1166.00", "1166.00"]


def test_question_about_the_document_leads_with_its_figure(conversation):
    answer = conversation.ask_with_files("What is the TDS in this statement?", STATEMENT)

    assert answer["headline"]["value"] == "1616.00"


def test_invoice_is_compared_with_its_own_voucher(conversation):
    answer = conversation.ask_with_files("GST on this invoice?", {"invoice.jpg": read_sample("invoice.jpg")})

    assert "The books agree: ₹10,493.44 as GST on PI-001047." in answer["text"]


def test_photo_takes_the_books_spelling_of_its_invoice_number(conversation):
    answer = conversation.ask_with_files("", {"invoice.jpg": read_sample("invoice.jpg")})

    assert "on invoice PI-001047" in answer["text"]


def test_bare_figure_that_the_document_lacks_is_not_taken_from_the_books(conversation):
    conversation.ask_with_files("TDS?", STATEMENT)

    assert conversation.ask("CGST?")["text"] == "statement.pdf shows no figure for CGST."


def test_later_question_about_a_party_reaches_its_rows(conversation):
    conversation.ask_with_files("", {"tds.csv": b"Vendor,TDS\nSharma Transport,75.00\nZenith,20.00\n"})

    assert conversation.ask("TDS for Sharma Transport")["attachmentCitations"][0]["amount"] == "75.00"


def test_later_question_that_the_books_refuse_reaches_the_attachment(conversation):
    conversation.ask_with_files("", {"lease.pdf": build_text_pdf("Either party may give 90 days notice.")})

    answer = conversation.ask("What is the notice period?")

    assert answer["text"] == "lease.pdf says: “Either party may give 90 days notice.”"


def test_overpaid_statement_closes_negative(conversation):
    statement = b"""Sharma Transport
Date,Particulars,Debit,Credit,Balance
01-12-2026,Opening Balance,,,100.00 Dr
04-12-2026,Freight bill 81,500.00,,600.00 Dr
10-12-2026,By bank,,900.00,300.00 Cr
31-12-2026,Closing Balance,,,300.00 Cr
"""

    answer = conversation.ask_with_files("closing balance?", {"statement.csv": statement})

    assert list_values(answer)[0] == "-300.00"


def test_invoice_that_is_not_booked_is_reported(conversation):
    invoice = build_text_pdf("Sharma Transport", "Invoice No: ST-77", "Total: 500.00")

    answer = conversation.ask_with_files("Is this invoice booked?", {"new.pdf": invoice})

    assert "I found no entry for Sharma Transport with the number ST-77." in answer["text"]


def test_figure_that_only_the_attachment_has_says_so(conversation):
    answer = conversation.ask_with_files("TDS for Zenith", {"tds.csv": b"Vendor,TDS\nZenith,75.00\n"})

    assert list_values(answer) == ["75.00"]
    assert "from the attachment only" in answer["text"]


def test_statement_of_an_unknown_vendor_is_not_compared_with_the_whole_company(conversation):
    statement = build_text_pdf("Zenith Metals", ["Date", "Bill No.", "TDS"], ["05-10-2026", "Z-1", "75.00"])

    answer = conversation.ask_with_files("TDS total for Zenith Metals", {"zenith.pdf": statement})

    assert list_values(answer) == ["75.00"], answer["text"]


def test_ledger_is_compared_with_the_row_of_its_name(conversation):
    schedule = b"Expense,Amount\nFreight,5200.00\nRent,900.00\n"

    answer = conversation.ask_with_files(
        "Freight this month? Does it match the books?", {"costs.csv": schedule}
    )

    assert list_values(answer) == ["5000.00", "5200.00"], answer["text"]


@pytest.mark.parametrize("question", ["And the taxable value?", "taxable value in statement.pdf"])
def test_later_question_can_refer_to_the_attachment(conversation, question):
    conversation.ask_with_files("", STATEMENT)

    assert conversation.ask(question)["attachmentCitations"][0]["amount"] == "78296.89"


def test_later_question_about_the_books_ignores_the_attachment(conversation):
    conversation.ask_with_files("", STATEMENT)

    assert list_values(conversation.ask("TDS for Sharma Transport this year"))[0] == "1586.00"


def test_thread_lists_the_attachment_with_its_question(conversation):
    conversation.ask_with_files("", STATEMENT)

    assert [item["fileName"] for item in conversation.list_messages()[0]["attachments"]] == ["statement.pdf"]


def test_attachments_are_deleted_with_their_conversation(conversation, maker):
    attachment_id = conversation.ask_with_files("", STATEMENT)["attachments"][0]["id"]

    maker.delete(conversation.path)

    assert maker.get(f"/attachments/{attachment_id}").status_code == 404


def test_attachment_of_another_user_is_refused(conversation, checker, company, run_jobs):
    attachment_id = DocumentConversation(checker, company, run_jobs).upload("a.csv", b"Vendor,TDS\nA,1.00\n")
    run_jobs()

    assert conversation.send("total", attachmentIds=[attachment_id]).status_code == 404


def test_retry_of_a_failed_question_keeps_its_attachment(conversation, run_jobs, monkeypatch):
    fields = {
        "attachmentIds": [conversation.upload("a.csv", b"Vendor,TDS\nA,1.00\n")],
        "clientMessageId": "1",
    }
    run_jobs()
    with monkeypatch.context() as patch:
        patch.setattr(messaging, "compose_reply", None)
        assert conversation.send("TDS in this file", **fields).status_code == 500

    assert list_values(conversation.send("TDS in this file", **fields).json())[0] == "1.00"


def test_send_waits_for_extraction_without_locking_the_conversation(conversation, run_jobs):
    attachment_id = conversation.upload("statement.pdf", STATEMENT["statement.pdf"])

    with ThreadPoolExecutor() as executor:
        waiting_send = executor.submit(conversation.send, "TDS in this file", attachmentIds=[attachment_id])
        assert conversation.send("freight this month").status_code == 200
        assert not waiting_send.done()
        run_jobs()

    assert list_values(waiting_send.result().json())[0] == "1616.00"


def test_send_asks_for_a_retry_when_extraction_outlasts_the_wait(conversation, monkeypatch):
    monkeypatch.setattr(extraction_wait, "MAX_WAIT_SECONDS", 0)

    response = conversation.send(
        "total", attachmentIds=[conversation.upload("a.csv", b"Vendor,TDS\nA,1.00\n")]
    )

    assert (response.status_code, response.json()["code"]) == (503, "extraction_pending")
