import pytest

from tests.support.imports import Importer


@pytest.fixture
def balances(session, company, tmp_path):
    return Importer(session, company, "balances", tmp_path)


@pytest.fixture
def entries(session, company, tmp_path):
    return Importer(session, company, "entries", tmp_path)
