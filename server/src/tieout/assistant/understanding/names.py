"""An index of the company's own ledger and party names."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache, partial
from itertools import pairwise

from tieout.assistant.understanding.tokens import split_tokens
from tieout.assistant.understanding.vocabulary import STOP_STEMS, Phrase, find_topics
from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.snapshot import LedgerReader

# Words that a name has or lacks without becoming another name.
LEGAL_FORM_STEMS = frozenset(
    {"ltd", "limited", "pvt", "private", "llp", "llc", "inc", "co", "company", "corp", "plc", "and", "the"}
)
TAX_TYPES = (GroupType.GST_INPUT, GroupType.GST_OUTPUT, GroupType.TDS_PAYABLE)
_INSIGNIFICANT_STEMS = STOP_STEMS - {"other", "current", "may"} | {"and", "account", "ledger"}
_PLAIN_INTEREST_STEMS = {"interest", "finance", "expense", "cost", "paid", "loan", "borrowing"}
_TOPICS_BY_TYPE = {
    GroupType.SHORT_TERM_DEBT: "loan",
    GroupType.LONG_TERM_DEBT: "loan",
    GroupType.TAX_EXPENSE: "income_tax",
}


@dataclass(frozen=True, slots=True)
class LedgerName:
    """A GL group, or one account of a group that has several."""

    name: str
    code: str
    type: GroupType
    account_ids: frozenset[int]
    phrase: Phrase
    # The significant stems of `phrase`.
    stems: frozenset[str]
    # The stems of the name that express each of its topics.
    topics: dict[str, set[str]]


@dataclass(frozen=True, slots=True)
class NameIndex:
    ledgers: list[LedgerName]
    ledgers_by_stem: dict[str, list[LedgerName]]
    ledgers_by_topic: dict[str, list[LedgerName]]
    party_phrases: dict[str, Phrase]
    parties_by_stem: dict[str, list[str]]
    company_phrase: Phrase
    # The stems of all names, for spelling correction.
    words: list[str]


def get_name_index(ledger: LedgerReader) -> NameIndex:
    return ledger.snapshot.get_derived_value("name_index", partial(_index_company, ledger))


def list_significant_stems(stems: Iterable[str]) -> frozenset[str]:
    return frozenset(stems) - _INSIGNIFICANT_STEMS


def is_pair_in_ledger_name(first_stem: str, second_stem: str, names: NameIndex) -> bool:
    """Whether `second_stem` directly follows `first_stem` in a ledger's name."""
    ledgers = names.ledgers_by_stem.get(first_stem, ())
    return any((first_stem, second_stem) in pairwise(ledger.phrase) for ledger in ledgers)


def _index_company(ledger: LedgerReader) -> NameIndex:
    snapshot = ledger.snapshot
    ledgers = [
        _build_ledger_name(group.name, group.code, group.type, snapshot.get_account_ids(group.id))
        for group in snapshot.gl_groups.values()
    ]
    ledgers += [
        _build_ledger_name(account.name, account.code, account.type, [account.id])
        for account in snapshot.accounts.values()
        if not account.is_party and account.name != snapshot.gl_groups[account.gl_group_id].name
    ]
    ledgers_by_stem: dict[str, list[LedgerName]] = defaultdict(list)
    ledgers_by_topic: dict[str, list[LedgerName]] = defaultdict(list)
    for ledger_name in ledgers:
        for stem in filter(None, {*ledger_name.stems, ledger_name.code}):
            ledgers_by_stem[stem].append(ledger_name)
        for topic in ledger_name.topics:
            ledgers_by_topic[topic].append(ledger_name)
    party_phrases = {name: _build_party_phrase(name) for name in snapshot.parties}
    parties_by_stem: dict[str, list[str]] = defaultdict(list)
    for name, phrase in party_phrases.items():
        for stem in set(phrase):
            parties_by_stem[stem].append(name)
    company_phrase = _build_party_phrase(ledger.company.name)
    return NameIndex(
        ledgers,
        dict(ledgers_by_stem),
        dict(ledgers_by_topic),
        party_phrases,
        dict(parties_by_stem),
        company_phrase,
        sorted(stem for stem in {*ledgers_by_stem, *parties_by_stem, *company_phrase} if stem.isalpha()),
    )


def _build_ledger_name(name: str, code: str, group_type: GroupType, account_ids: Iterable[int]) -> LedgerName:
    phrase = tuple(token.stem for token in split_tokens(name))
    topics = dict(find_topics(phrase))
    if group_type in _TOPICS_BY_TYPE:
        topics.setdefault(_TOPICS_BY_TYPE[group_type], set())
    if group_type is GroupType.CASH_AND_BANK and "cash" in phrase and "bank" not in phrase:
        topics.setdefault("cash_in_hand", {"cash"})
    if group_type is GroupType.FINANCE_COST and list_significant_stems(phrase) <= _PLAIN_INTEREST_STEMS:
        topics |= {"interest": {"interest"}, "loan": {"loan", "borrowing"}, "term_loan": set()}
    stems = list_significant_stems(phrase)
    return LedgerName(name, code.lower(), group_type, frozenset(account_ids), phrase, stems, topics)


# Names outlive a ledger revision, and splitting thousands of them is most of the cost of an index.
@lru_cache(maxsize=50_000)
def _build_party_phrase(name: str) -> Phrase:
    return tuple(token.stem for token in split_tokens(name) if token.stem not in LEGAL_FORM_STEMS)
