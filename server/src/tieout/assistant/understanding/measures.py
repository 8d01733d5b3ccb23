"""Resolves the terms of one segment into a measure."""

from tieout.assistant.query import Measure
from tieout.assistant.understanding.frames import Segment
from tieout.assistant.understanding.ledger_measures import find_exact_ledger, resolve_ledger_measure
from tieout.assistant.understanding.party_measures import resolve_party_measure, select_party
from tieout.assistant.understanding.scope import Scope
from tieout.assistant.understanding.tax_measures import is_tax_segment, resolve_tax_measure
from tieout.assistant.understanding.total_measures import resolve_total_measure


def resolve_measure(segment: Segment, scope: Scope) -> Measure:
    # Explanations and entries belong to a ledger, so its name wins over the tax or total that it spells.
    if scope.has_operation("explain", "entries") and (measure := find_exact_ledger(segment, scope)):
        return measure
    party_name, segment = select_party(segment, scope.names)
    if is_tax_segment(segment):
        return resolve_tax_measure(segment, party_name, scope)
    if party_name is not None:
        return resolve_party_measure(segment, party_name, scope)
    return resolve_ledger_measure(segment, scope) or resolve_total_measure(segment, scope)
