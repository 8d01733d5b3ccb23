"""Reads a statement from lines of CSV text."""

import csv

from tieout.documents.pages import DocumentPage
from tieout.statements.reader import read_statement


def read_rows(*rows, is_scanned=False):
    return read_statement([DocumentPage("sheet 1", "", list(csv.reader(rows)), is_scanned)])


def list_amounts(statement):
    return [str(line.amount) for line in statement.lines]
