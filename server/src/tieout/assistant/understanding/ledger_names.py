"""Chooses the ledgers that the words of a question name."""

from collections.abc import Sequence

from tieout.assistant.understanding.names import LedgerName, NameIndex, list_significant_stems
from tieout.assistant.understanding.terms import OPTIONAL_NAME_WORD, OWED_ACTIONS, Kind, Term, select_terms
from tieout.assistant.understanding.vocabulary import MEANINGS, TOPICS
from tieout.ledger.group_types import TYPES_BY_CATEGORY, Category, GroupType
from tieout.ledger.metrics.totals import TYPE_TOTALS

_EXPENSE_TYPES = TYPES_BY_CATEGORY[Category.EXPENSE]
_INCOME_TYPES = TYPES_BY_CATEGORY[Category.INCOME]
_ASSET_TYPES = TYPES_BY_CATEGORY[Category.ASSET]
_LIABILITY_TYPES = TYPES_BY_CATEGORY[Category.LIABILITY]
_DEBT_TYPES = (GroupType.SHORT_TERM_DEBT, GroupType.LONG_TERM_DEBT)

# The types of ledger that each term points to.
_TYPES_BY_MEANING: dict[tuple[Kind, str], Sequence[GroupType]] = {
    **{(Kind.TOTAL, total.value): definition.group_types for total, definition in TYPE_TOTALS.items()},
    (Kind.TOTAL, "revenue"): _INCOME_TYPES,
    (Kind.TOTAL, "net_worth"): (GroupType.EQUITY,),
    (Kind.GENERIC, "bank"): (GroupType.CASH_AND_BANK, *_DEBT_TYPES),
    (Kind.GENERIC, "cash"): (GroupType.CASH_AND_BANK,),
    (Kind.GENERIC, "gross_block"): (GroupType.FIXED_ASSET,),
    (Kind.GENERIC, "net_block"): (GroupType.FIXED_ASSET,),
    (Kind.ACTION, "spend"): _EXPENSE_TYPES,
    (Kind.ACTION, "purchase"): (GroupType.COST_OF_SALES,),
    (Kind.ACTION, "paid"): _EXPENSE_TYPES,
    (Kind.ACTION, "paid_out"): _EXPENSE_TYPES,
    (Kind.ACTION, "received"): _INCOME_TYPES,
    (Kind.ACTION, "earned"): _INCOME_TYPES,
    (Kind.ACTION, "invoiced"): _INCOME_TYPES,
    (Kind.ACTION, "payable"): _LIABILITY_TYPES,
    (Kind.ACTION, "receivable"): _ASSET_TYPES,
    (Kind.ACTION, "outstanding"): (*_LIABILITY_TYPES, *_ASSET_TYPES),
    (Kind.ACTION, "repaid"): _DEBT_TYPES,
    (Kind.ACTION, "additions"): (GroupType.FIXED_ASSET,),
    (Kind.ROLE, "creditor"): (GroupType.PAYABLES,),
    (Kind.ROLE, "debtor"): (GroupType.RECEIVABLES,),
}
# A ledger that disagrees with one of these is not the one that was asked for.
_BINDING_KINDS = (Kind.TOTAL, Kind.RATIO, Kind.TAX)
# "Interest received" is never an expense, and "interest paid" never an income.
_OPPOSITE_ACTIONS = {Category.EXPENSE: ("received", "earned"), Category.INCOME: ("paid", "paid_out", "spend")}

# Words that make "Rent Deposit" and "Prepaid Rent" other things than rent.
_NATURE_STEMS = frozenset(
    {"payable", "receivable", "prepaid", "accrued", "advance", "provision", "deposit", "outstanding"}
    | {"interest", "finance", "accumulated", "depreciation", "return", "discount", "deferred", "unbilled"}
    | {"tds", "gst", "stock", "inventory", "recovered", "recovery"}
)
# Phrases whose words do not count singly: "Professional Tax" is not a professional fee.
_COMPOUND_TOPICS = {"profession_tax", "bank_charges", "state_insurance", "director_pay"}
# Words that add nothing to a name, so that "travel" is all of "Travel Expenses".
_GENERIC_STEMS = frozenset(
    {"expense", "cost", "charge", "fee", "income", "revenue", "sale", "bill", "paid", "received", "earned"}
    | {"bank", "current", "ltd", "premium"}
)


def match_ledgers(terms: Sequence[Term], names: NameIndex) -> list[LedgerName]:
    """Return the ledgers that fit the TOPIC terms best. More than one means that the words are ambiguous."""
    other_terms = [term for term in terms if term.kind is not Kind.TOPIC]
    candidates = [
        ledger
        for ledger in _list_named_ledgers(terms, names)
        if not any(_conflicts(ledger, term) for term in other_terms)
    ]
    scores = [_score_ledger(ledger, terms) for ledger in candidates]
    best_score = max(scores, default=None)
    best_ledgers = [ledger for ledger, score in zip(candidates, scores, strict=True) if score == best_score]
    # A group and its only account are one choice.
    return list({ledger.account_ids: ledger for ledger in _prefer_whole_names(best_ledgers, terms)}.values())


def _list_named_ledgers(terms: Sequence[Term], names: NameIndex) -> list[LedgerName]:
    topics = select_terms(terms, Kind.TOPIC)
    if required_topics := [term for term in topics if term.value != OPTIONAL_NAME_WORD]:
        return list_candidates(required_topics, names)
    return [
        ledger
        for term in topics
        for ledger in list_candidates([term], names)
        if term.stems[0] not in _GENERIC_STEMS
        and (MEANINGS.get(term.stems) == (Kind.WORD, "context") or not _list_unmatched_stems(ledger, terms))
    ]


def _prefer_whole_names(ledgers: list[LedgerName], terms: Sequence[Term]) -> list[LedgerName]:
    """Prefer "Rent" to "Factory Rent", but not "Interest Income" to "Interest on Term Loan"."""
    stems = {stem for term in terms for stem in term.stems}
    if exact_ledgers := [ledger for ledger in ledgers if ledger.stems <= stems]:
        return exact_ledgers
    if {Category.INCOME, Category.EXPENSE} <= {ledger.type.category for ledger in ledgers}:
        return ledgers
    return [ledger for ledger in ledgers if not _list_unmatched_stems(ledger, terms)] or ledgers


def list_candidates(topics: Sequence[Term], names: NameIndex) -> list[LedgerName]:
    """Return the ledgers whose names contain each of `topics`, literally or as a synonym."""
    first = topics[0]
    pool = [ledger for stem in first.stems for ledger in names.ledgers_by_stem.get(stem, ())]
    pool += [
        ledger
        for topic in sorted(TOPICS.get(first.stems, ()))
        for ledger in names.ledgers_by_topic.get(topic, ())
    ]
    ledgers = {id(ledger): ledger for ledger in pool}.values()
    return [ledger for ledger in ledgers if all(_is_in_name(ledger, term) for term in topics)]


def _is_literal(ledger: LedgerName, term: Term) -> bool:
    stems = list_significant_stems(term.stems)
    return bool(stems) and (stems <= ledger.stems or term.text == ledger.code)


def _is_in_name(ledger: LedgerName, term: Term) -> bool:
    for topic in _COMPOUND_TOPICS & ledger.topics.keys():
        if (
            term.stems in TOPICS
            and topic not in TOPICS[term.stems]
            and set(term.stems) < ledger.topics[topic]
        ):
            return False
    if _is_literal(ledger, term) or not TOPICS.get(term.stems, set()).isdisjoint(ledger.topics):
        return True
    return term.kind is not Kind.TOPIC and bool(_list_synonymous_stems(ledger, term))


def _list_synonymous_stems(ledger: LedgerName, term: Term) -> set[str]:
    """Return the words of the name that mean what `term` does, as "suppliers" does for "vendor"."""
    return {stem for stem in ledger.stems if MEANINGS.get((stem,)) == (term.kind, term.value)}


def _agrees(ledger: LedgerName, term: Term) -> bool:
    is_cost_of_asset = term.text == "cost" and ledger.type is GroupType.FIXED_ASSET
    group_types = _TYPES_BY_MEANING.get((term.kind, term.value), ())
    return ledger.type in group_types or _is_in_name(ledger, term) or is_cost_of_asset


def _conflicts(ledger: LedgerName, term: Term) -> bool:
    is_binding = term.kind in _BINDING_KINDS or term.matches(Kind.ACTION, *OWED_ACTIONS)
    if term.matches(Kind.ROLE, "vendor", "customer") and ledger.topics.keys() & {
        "advance",
        "deposit",
        "loan",
    }:
        is_binding = True
    if term.kind is Kind.ACTION and term.value in _OPPOSITE_ACTIONS.get(ledger.type.category, ()):
        is_binding = True
    return is_binding and not _agrees(ledger, term)


def _list_unmatched_stems(ledger: LedgerName, terms: Sequence[Term]) -> set[str]:
    stems = set(ledger.stems - _GENERIC_STEMS)
    for term in terms:
        stems -= {*term.stems, *_list_synonymous_stems(ledger, term)}
        for topic in TOPICS.get(term.stems, ()):
            stems -= ledger.topics.get(topic, set())
    return stems


def _score_ledger(ledger: LedgerName, terms: Sequence[Term]) -> tuple[int, ...]:
    """Scores compare by each criterion in turn."""
    # "Salary paid" prefers the expense, but "loan paid" must not prefer the interest on the loan.
    firm_terms = [term for term in terms if term.kind is not Kind.ACTION or term.value in OWED_ACTIONS]
    topics = [term for term in select_terms(terms, Kind.TOPIC) if term.value != OPTIONAL_NAME_WORD]
    return (
        sum(_agrees(ledger, term) for term in firm_terms),
        _list_unmatched_stems(ledger, terms).isdisjoint(_NATURE_STEMS),
        sum(_agrees(ledger, term) for term in terms),
        all(_is_literal(ledger, term) for term in topics) and not _is_family_name(topics),
    )


def _is_family_name(topics: Sequence[Term]) -> bool:
    """Whether the words name a whole family, so that a literal match is no better than a synonym."""
    return any(term.stems in (("loan",), ("utility",)) for term in topics)
