"""Removes what a question mentions without asking for it: background, corrections and negations."""

from dataclasses import dataclass, replace
from itertools import groupby

from tieout.assistant.understanding.terms import (
    OWED_ACTIONS,
    SUBJECT_KINDS,
    Kind,
    Term,
    has_term,
    is_measure_term,
    is_subject_term,
    select_terms,
)
from tieout.ledger.metrics.totals import DERIVED_TOTALS

# The value of the CONNECTIVE term that marks an exclusion as "net of" or "after".
NETTING = "netting"

_NETTING_WORDS = ("net of", "after")
_DEPENDENT_SUBJECTS = ("expense", "cost", "bank")
_ALL_PARTIES_WORDS = ("debtors", "creditors", "vendors", "suppliers", "customers", "receivables", "payables")
_NETTED_TOPICS = ("returns", "discount")
_REQUEST_WORDS = frozenset(
    {"what", "how", "which", "who", "why", "where", "show", "give", "tell", "need", "needs", "want", "wants"}
    | {"can", "could", "please", "kindly", "list", "pull"}
)
_AUXILIARY_WORDS = frozenset({"is", "are", "was", "were", "has", "have", "had", "did", "do", "does"})
_STATEMENT_WORDS = (
    _AUXILIARY_WORDS
    | {"i", "we", "he", "she", "they", "am", "will", "says", "said", "called", "asked", "asking", "calling"}
    | {"looks", "looked", "seems", "thinks", "keeps", "just", "got", "raised", "sent", "gave", "told"}
    | {"claims", "went"}
)
_SCOPE_END_WORDS = _REQUEST_WORDS | {"but", "only", "just", "i", "so", "is", "was", "did", "do", "does"}
_SETTLING_ACTIONS = {
    "paid": "outstanding",
    "paid_out": "payable",
    "deposited": "payable",
    "repaid": "payable",
    "received": "receivable",
}
_BACKGROUND_KINDS = (
    Kind.UNSUPPORTED,
    Kind.OPERATION,
    Kind.CLOSE,
    Kind.DIMENSION,
    Kind.NUMBER,
    Kind.CONNECTIVE,
    Kind.REFERENCE,
)


@dataclass(frozen=True, slots=True)
class Focus:
    """The terms that a question asks about, and those that it names to add or to leave out."""

    terms: list[Term]
    included: list[Term]
    excluded: list[Term]


def separate_asides(terms: list[Term]) -> Focus:
    terms = _remove_definition(_apply_correction(_remove_background(terms)))
    focus = Focus([], [], [])
    negated: list[Term] = []
    index = 0
    while index < len(terms):
        term = terms[index]
        if not term.matches(Kind.CONNECTIVE, "negation", "excluding", "including"):
            focus.terms.append(term)
            index += 1
            continue
        scope = _read_scope(terms, index)
        if term.value == "negation" and (unsettled := _read_unsettled_action(terms, index, scope)):
            focus.terms.append(unsettled)
            index = terms.index(next(other for other in scope if other.start == unsettled.start)) + 1
            continue
        index += len(scope) + 1
        if term.text in _NETTING_WORDS:
            # Revenue and spend are already net of returns and discounts.
            scope = [replace(term, value=NETTING), *(row for row in scope if row.value not in _NETTED_TOPICS)]
        {"negation": negated, "excluding": focus.excluded, "including": focus.included}[term.value].extend(
            scope
        )
    return replace(focus, terms=[_remove_candidates(term, negated) for term in focus.terms])


def _split_clauses(terms: list[Term]) -> list[list[Term]]:
    """Split at punctuation and, because dictation has none, where a request begins."""
    clauses: list[list[Term]] = []
    for _, group in groupby(terms, key=lambda term: term.clause_index):
        clauses.append([])
        for term in group:
            if term.words[0] in _REQUEST_WORDS and clauses[-1] and not _is_request(clauses[-1]):
                clauses.append([])
            clauses[-1].append(term)
    return clauses


def _is_request(clause: list[Term]) -> bool:
    return clause[0].words[0] in _REQUEST_WORDS | _AUXILIARY_WORDS


def _is_statement(clause: list[Term]) -> bool:
    words = [word for term in clause for word in term.words]
    is_activity = words[0].endswith("ing") and clause[0].kind in (Kind.WORD, Kind.UNKNOWN)
    return (
        len(words) > 1 and not _is_request(clause) and (is_activity or not _STATEMENT_WORDS.isdisjoint(words))
    )


def _remove_background(terms: list[Term]) -> list[Term]:
    """In "Sales looked low, what was the profit?", the statement gives only what the request lacks."""
    clauses = _split_clauses(terms)
    request = [term for clause in clauses if not _is_statement(clause) for term in clause]
    has_party = has_term(terms, Kind.PARTY)
    if not any(map(is_measure_term, request)):
        # In "Prime says we owe them 2 lakh, is that right?", the statement is the question.
        ignored_kinds = (Kind.NUMBER, Kind.UNKNOWN) if request and has_party else ()
        if has_term(request, Kind.TIME) and not select_terms(request, Kind.OPERATION, Kind.CONNECTIVE):
            terms = [term for term in terms if term in request or term.kind is not Kind.TIME]
        return [term for term in terms if term.kind not in ignored_kinds or _is_beside_party(term, terms)]
    has_subject = _has_own_subject(request)
    has_pronoun = has_term(request, Kind.REFERENCE, "party", "subject")
    request_kinds = {term.kind for term in request}
    removed_kinds = {*_BACKGROUND_KINDS, *request_kinds.intersection((Kind.ACTION, Kind.TIME, Kind.PARTY))}
    if has_subject or (has_party and Kind.ACTION in request_kinds):
        removed_kinds |= {*SUBJECT_KINDS, Kind.TAX, Kind.ACTION, Kind.ROLE, Kind.PROVIDER}
    if has_party or (has_subject and not has_pronoun):
        removed_kinds.add(Kind.UNKNOWN)
    if _asks_about_present(request, terms):
        removed_kinds.add(Kind.TIME)
    if not has_pronoun and any(term.text in _ALL_PARTIES_WORDS for term in request):
        removed_kinds.add(Kind.PARTY)
    if has_party:
        removed_kinds.discard(Kind.PROVIDER)
    return [
        term
        for term in terms
        if term in request or term.kind not in removed_kinds or _is_beside_party(term, terms)
    ]


def _has_own_subject(request: list[Term]) -> bool:
    """In "I am checking the rent, what was the cost?", the cost is that of the rent."""
    is_overall = any(term.text in ("overall", "all", "our") for term in request)
    subjects = [
        term for term in request if is_subject_term(term) or term.matches(Kind.DIRECTION, "input", "output")
    ]
    return any(is_overall or term.text not in _DEPENDENT_SUBJECTS for term in subjects)


def _asks_about_present(request: list[Term], terms: list[Term]) -> bool:
    """In "They sent a bill in May, what do we owe them?", May is the month of the bill only."""
    words = {term.text for term in request}
    has_event = any(term.kind is Kind.ACTION and term not in request for term in terms)
    is_owed_now = has_term(request, Kind.ACTION, *OWED_ACTIONS) and not words.isdisjoint(("do", "does"))
    return (has_event and is_owed_now) or not words.isdisjoint(("current", "currently"))


def _is_beside_party(term: Term, terms: list[Term]) -> bool:
    """The "Hardware" of "Patel Hardware" is never background: it makes the name another party's."""
    is_verb = term.text.endswith(("ed", "ing"))
    return (
        term.kind is Kind.UNKNOWN
        and not is_verb
        and any(
            other.kind is Kind.PARTY
            and len(other.words) == 1
            and (other.end == term.start or term.end == other.start)
            for other in terms
        )
    )


def _apply_correction(terms: list[Term]) -> list[Term]:
    """In "revenue for October, sorry, November", what follows replaces its like."""
    markers = [index for index, term in enumerate(terms) if term.matches(Kind.CONNECTIVE, "correction")]
    if not markers:
        return terms
    later_terms = terms[markers[-1] :]
    replaced_kinds = {term.kind for term in later_terms if is_measure_term(term) or term.kind is Kind.TIME}
    if any(map(is_subject_term, later_terms)):
        replaced_kinds |= {*SUBJECT_KINDS, Kind.TAX}
    return [term for term in terms[: markers[-1]] if term.kind not in replaced_kinds] + later_terms


def _remove_definition(terms: list[Term]) -> list[Term]:
    """In "gross profit, that is sales minus COGS", the arithmetic only restates the first subject."""
    subjects = [term for term in terms if is_subject_term(term) or term.matches(Kind.ACTION, "payable")]
    operators = [term for term in terms if term.matches(Kind.CONNECTIVE, "minus", "divided")]
    if len(subjects) < 3 or not operators:
        return terms
    for defined, others in ((subjects[0], subjects[1:]), (subjects[-1], subjects[:-1])):
        is_formula = defined.kind is Kind.RATIO or (
            defined.kind is Kind.TOTAL and defined.value in DERIVED_TOTALS
        )
        if is_formula and others[0].start < operators[0].start < others[-1].start:
            start, end = others[0].start, others[-1].start
            return [term for term in terms if not start <= term.start <= end or term.kind is Kind.TIME]
    return terms


def _read_scope(terms: list[Term], marker_index: int) -> list[Term]:
    """Return the terms that the "not", "excluding" or "including" at `marker_index` governs."""
    marker = terms[marker_index]
    scope: list[Term] = []
    for term in terms[marker_index + 1 :]:
        has_content = any(other.kind is not Kind.WORD for other in scope)
        is_list_item = marker.value != "negation" and is_subject_term(term)
        is_new_clause = term.clause_index != (scope or [marker])[-1].clause_index and not is_list_item
        ends_scope = term.words[0] in _SCOPE_END_WORDS or term.kind in (Kind.TIME, Kind.MODE, Kind.ACTION)
        ends_scope = ends_scope or term.matches(
            Kind.CONNECTIVE, "negation", "excluding", "including", "versus"
        )
        ends_scope = ends_scope or (term.kind is Kind.PARTY and not has_term(scope, Kind.PARTY))
        # In "not principal for last quarter", a harmless word is all that is negated.
        has_content = has_content or (
            term.kind is Kind.TIME and any(other.value != "stop" for other in scope)
        )
        if is_new_clause or (has_content and ends_scope):
            break
        scope.append(term)
        if term.kind is Kind.TIME:
            break
    return scope


def _read_unsettled_action(terms: list[Term], marker_index: int, scope: list[Term]) -> Term | None:
    """Read "not yet paid" as outstanding, but "billed, not paid" as a contrast."""
    action = next((term for term in scope if term.kind is not Kind.WORD), None)
    if action is None or not action.matches(Kind.ACTION, *_SETTLING_ACTIONS):
        return None
    nearby_words = {
        word for term in terms[max(marker_index - 3, 0) : marker_index + 3] for word in term.words
    }
    is_only_action = len(select_terms(terms, Kind.ACTION)) == 1 and not any(
        term.text == "what" for term in scope
    )
    if is_only_action or not nearby_words.isdisjoint(("yet", "still", "but")):
        return replace(action, value=_SETTLING_ACTIONS[action.value])
    return None


def _remove_candidates(term: Term, negated: list[Term]) -> Term:
    """In "Sharma, not Sharma Transport", the negated name is no longer a candidate."""
    names = {other.candidates[0] for other in negated if len(other.candidates) == 1}
    candidates = tuple(name for name in term.candidates if name not in names)
    return replace(term, candidates=candidates) if candidates else term
