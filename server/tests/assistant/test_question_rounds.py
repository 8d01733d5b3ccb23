"""Model-written questions on five companies, whose expected figures were computed outside the server."""

import json
import lzma
from decimal import Decimal

import pytest

from tests.support.assistant_books import DATA_DIRECTORY
from tests.support.imports import Importer
from tests.support.questions import answer_turns
from tieout.ledger.metrics.snapshot import open_ledger

ROUND_DIRECTORIES = sorted((DATA_DIRECTORY / "rounds").iterdir())
FILE_NAMES = {"balances": "trial-balances.csv.xz", "entries": "ledger-entries.csv.xz"}


def is_expected_answer(question, answer):
    if question["outcome"] == "needs_clarification":
        return answer.outcome == "needs_clarification"
    if question["outcome"] != "answered":
        return answer.outcome != "answered"
    leading_values = {figure.value for figure in answer.figures[: question["figureWindow"]]}
    return bool(answer.citations) and leading_values.issuperset(map(Decimal, question["figures"]))


@pytest.mark.parametrize("directory", ROUND_DIRECTORIES, ids=lambda directory: directory.name)
def test_round_gets_the_expected_cited_figures_and_refusals(session, company, maker, tmp_path, directory):
    for kind, file_name in FILE_NAMES.items():
        content = lzma.decompress((directory / file_name).read_bytes()).decode()
        Importer(session, company, kind, tmp_path).apply(content)
    session.refresh(company)
    ledger = open_ledger(session, company)
    questions = map(json.loads, (directory / "questions.jsonl").read_text("utf-8").splitlines())

    missed_turns = [
        question["turns"]
        for question in questions
        if not is_expected_answer(question, answer_turns(ledger, maker.user, question["turns"]))
    ]

    assert missed_turns == []
