"""The identifier of a computed variance: its GL group, month and mode."""

import re
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from tieout.errors import NotFoundError
from tieout.ledger.comparisons import ComparisonMode
from tieout.ledger.entry_schemas import MONTH_PATTERN

_KEY_PATTERN = re.compile(f"([0-9a-f]{{32}})_({MONTH_PATTERN})_(MoM|QoQ|YoY)")


@dataclass(frozen=True, slots=True)
class VarianceKey:
    gl_group_id: UUID
    month: date
    mode: ComparisonMode

    def __str__(self) -> str:
        return f"{self.gl_group_id.hex}_{self.month.year}-{self.month.month:02d}_{self.mode}"


def parse_variance_key(text: str) -> VarianceKey:
    match = _KEY_PATTERN.fullmatch(text)
    if match is None:
        raise NotFoundError("This variance is not available.")
    return VarianceKey(UUID(match[1]), date.fromisoformat(f"{match[2]}-01"), ComparisonMode(match[3]))
