"""What the resolution of a measure can consult besides its own terms."""

from collections.abc import Collection
from dataclasses import dataclass

from tieout.assistant.understanding.frames import Frame
from tieout.assistant.understanding.names import NameIndex
from tieout.assistant.understanding.terms import Kind, has_term
from tieout.ledger.group_types import GroupType
from tieout.ledger.metrics.snapshot import LedgerReader


@dataclass(frozen=True, slots=True)
class Scope:
    ledger: LedgerReader
    names: NameIndex
    frame: Frame

    def has_operation(self, *values: str) -> bool:
        return has_term(self.frame.controls, Kind.OPERATION, *values)

    def get_account_ids(self, group_types: Collection[GroupType]) -> frozenset[int]:
        return frozenset(account.id for account in self.ledger.snapshot.list_accounts(group_types))

    def get_topic_account_ids(self, topic: str) -> frozenset[int]:
        return frozenset(
            key for name in self.names.ledgers_by_topic.get(topic, ()) for key in name.account_ids
        )

    def get_gross_block_account_ids(self) -> frozenset[int]:
        fixed_asset_ids = self.get_account_ids([GroupType.FIXED_ASSET])
        return fixed_asset_ids - self.get_topic_account_ids("accumulated_depreciation")
