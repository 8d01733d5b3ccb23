"""Matches a file's accounts to the company's chart of accounts, and adds the new ones."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.imports.account_types import Suggestion
from tieout.imports.models import AccountAlias, AccountSource
from tieout.imports.names import AccountLabel, normalize_key, split_account_label
from tieout.imports.problems import format_count, join_names
from tieout.imports.schemas import ImportOptions, NewAccount, Problem
from tieout.ledger.group_types import GroupType
from tieout.ledger.models import GlGroup, LedgerAccount

# Lets the preview of an untyped account go on. The account's problem prevents a commit.
_PROVISIONAL_TYPE = GroupType.OTHER_CURRENT_ASSET


@dataclass(frozen=True, slots=True)
class AccountDraft:
    """What a file says about an account."""

    label: AccountLabel
    suggestion: Suggestion
    # From the Type column.
    stated_type: GroupType | None = None
    # Empty when the account is its own GL group.
    gl_group_name: str = ""
    is_party: bool = False
    # An id that was taken from the sequence, because entries already refer to it.
    reserved_id: int | None = None


class Chart:
    def __init__(self, session: Session, company_id: UUID, options: ImportOptions) -> None:
        self._session = session
        self._company_id = company_id
        self._chosen_types = {normalize_key(key): type_ for key, type_ in options.account_types.items()}
        self.problems: list[Problem] = []
        self.new_accounts: list[NewAccount] = []
        self.has_changes = False
        groups = session.scalars(
            select(GlGroup).where(GlGroup.company_id == company_id).order_by(GlGroup.code)
        )
        self.groups = {group.id: group for group in groups}
        accounts = session.scalars(select(LedgerAccount).where(LedgerAccount.company_id == company_id))
        self.accounts = {account.id: account for account in accounts}
        sources = select(AccountSource).join(LedgerAccount).where(LedgerAccount.company_id == company_id)
        self._sources = {source.account_id: source for source in session.scalars(sources)}
        aliases = session.scalars(select(AccountAlias).where(AccountAlias.company_id == company_id))
        self._accounts_by_key = {alias.identity_key: self.accounts[alias.account_id] for alias in aliases}
        self._accounts_by_name: dict[str, list[LedgerAccount]] = defaultdict(list)
        self._index_accounts(self.accounts.values())
        self._groups_by_name = {normalize_key(group.name): group for group in self.groups.values()}
        # A file's group name still finds its group after the administrator renamed that.
        for source in self._sources.values():
            group = self.get_group(self.accounts[source.account_id])
            self._groups_by_name.setdefault(normalize_key(source.gl_group_name), group)

    def _index_accounts(self, accounts: Iterable[LedgerAccount]) -> None:
        for account in accounts:
            self.accounts[account.id] = self._accounts_by_key[account.identity_key] = account
            self._accounts_by_name[normalize_key(account.name)].append(account)

    def get_group(self, account: LedgerAccount) -> GlGroup:
        return self.groups[account.gl_group_id]

    def find_account(self, label: AccountLabel) -> LedgerAccount | None:
        """Match by identity or, when only one side has a code or a code lost its zeros, by name."""
        if account := self._accounts_by_key.get(label.key):
            return account
        namesakes = [
            account
            for account in self._accounts_by_name.get(normalize_key(label.name), [])
            if not label.code or not account.code or account.code.lstrip("0") == label.code.lstrip("0")
        ]
        if len(namesakes) == 1:
            return namesakes[0]
        coded_label = split_account_label(label.name)
        account = self._accounts_by_key.get(coded_label.key) if coded_label.code and not label.code else None
        return account if account and normalize_key(account.name) == normalize_key(coded_label.name) else None

    def add_alias(self, identity_key: str, account: LedgerAccount) -> None:
        self._accounts_by_key[identity_key] = account
        self._session.merge(
            AccountAlias(company_id=self._company_id, identity_key=identity_key, account_id=account.id)
        )
        self.has_changes = True

    def relabel_account(self, account: LedgerAccount, label: AccountLabel) -> None:
        """Take over a new code or name. The account's own GL group follows, unless it was renamed."""
        label = AccountLabel(label.code or account.code, label.name or account.name)
        is_split_differently = normalize_key(split_account_label(label.name).name) == normalize_key(
            account.name
        )
        if (label.code == account.code and is_split_differently) or (
            account.code != label.code and account.code.lstrip("0") == label.code
        ):
            return
        group = self.get_group(account)
        if (group.code, group.name) == (account.code, account.name):
            group.code, group.name = label
        if label.key != account.identity_key:
            self.add_alias(account.identity_key, account)
            self._accounts_by_key[label.key] = account
        account.identity_key, (account.code, account.name) = label.key, label
        self.has_changes = True

    def update_account(self, account: LedgerAccount, draft: AccountDraft) -> None:
        """Apply a chosen type, and a stated type or GL group that differs from the last file's."""
        source = self._sources.get(account.id)
        if source is None:
            source = self._sources[account.id] = AccountSource(account_id=account.id, gl_group_name="")
            self._session.add(source)
        previous_state = (account.gl_group_id, self.get_group(account).type, account.is_party)
        if draft.gl_group_name and normalize_key(draft.gl_group_name) != normalize_key(source.gl_group_name):
            group = self._get_or_create_group(draft, self.get_group(account).type)
            self._session.flush()
            account.gl_group_id, account.is_party = group.id, draft.is_party
            source.gl_group_name = draft.gl_group_name
        newly_stated_type = draft.stated_type if draft.stated_type is not source.type else None
        group = self.get_group(account)
        group.type = self.find_chosen_type(draft.label) or newly_stated_type or group.type
        source.type = draft.stated_type or source.type
        self.has_changes |= previous_state != (group.id, group.type, account.is_party)

    def find_chosen_type(self, label: AccountLabel) -> GroupType | None:
        return self._chosen_types.get(label.key) or self._chosen_types.get(normalize_key(label.name))

    def _get_or_create_group(self, draft: AccountDraft, group_type: GroupType) -> GlGroup:
        if draft.gl_group_name and (group := self._groups_by_name.get(normalize_key(draft.gl_group_name))):
            return group
        code, name = ("", draft.gl_group_name) if draft.gl_group_name else draft.label
        group = GlGroup(
            id=uuid4(), company_id=self._company_id, code=code, name=name or code, type=group_type
        )
        self._session.add(group)
        self.groups[group.id] = self._groups_by_name[normalize_key(group.name)] = group
        return group

    def create_accounts(self, drafts: Sequence[AccountDraft]) -> None:
        typed_drafts = [(draft, self._decide_type(draft)) for draft in drafts]
        accounts = {}
        previews = {}
        guessed_group_ids = set()
        # A new GL group takes its type from an account whose type is certain, if it has one.
        for draft, (group_type, is_confident) in sorted(
            typed_drafts, key=lambda pair: not pair[1].is_confident
        ):
            group_count = len(self.groups)
            group = self._get_or_create_group(draft, group_type or _PROVISIONAL_TYPE)
            if len(self.groups) > group_count and not is_confident:
                guessed_group_ids.add(group.id)
            self._check_group_type(draft, group)
            is_settled = group.id not in guessed_group_ids
            accounts[draft] = self._build_account(draft, group)
            previews[draft] = NewAccount(
                key=draft.label.key,
                code=draft.label.code,
                name=accounts[draft].name,
                gl_group_name=group.name,
                type=group.type if is_settled else group_type,
                is_confident=is_settled,
            )
        self._session.flush()
        self._session.add_all(accounts.values())
        self._session.flush()
        self._session.add_all(
            AccountSource(account_id=account.id, type=draft.stated_type, gl_group_name=draft.gl_group_name)
            for draft, account in accounts.items()
        )
        self._index_accounts(accounts.values())
        self.new_accounts = [previews[draft] for draft in drafts]
        self.has_changes |= bool(drafts)
        self._report_untyped_accounts()

    def _decide_type(self, draft: AccountDraft) -> Suggestion:
        certain_type = self.find_chosen_type(draft.label) or draft.stated_type
        return Suggestion(certain_type, is_confident=True) if certain_type else draft.suggestion

    def _build_account(self, draft: AccountDraft, group: GlGroup) -> LedgerAccount:
        return LedgerAccount(
            id=draft.reserved_id,
            company_id=self._company_id,
            gl_group_id=group.id,
            identity_key=draft.label.key,
            code=draft.label.code,
            name=draft.label.name or draft.label.code,
            is_party=draft.is_party,
        )

    def _check_group_type(self, draft: AccountDraft, group: GlGroup) -> None:
        stated_type = self.find_chosen_type(draft.label) or draft.stated_type
        if stated_type and stated_type.category is not group.type.category:
            message = (
                f'Account "{draft.label}" has the type {stated_type}, but its GL group "{group.name}" has '
                f"the type {group.type}. The accounts of a GL group must share a category."
            )
            self.problems.append(Problem(code="mixed_gl_group", message=message))

    def _report_untyped_accounts(self) -> None:
        names = [
            f"{account.code} {account.name}".strip() if account.code != account.name else account.code
            for account in self.new_accounts
            if not account.is_confident
        ]
        if names:
            subject = format_count(len(names), "new account", "new accounts")
            message = f"Choose a type for {subject}: {join_names(names)}."
            self.problems.append(Problem(code="untyped_accounts", message=message))
