"""Judges an amount against a group's own history, with statistics that one past outlier cannot distort."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from statistics import median

MINIMUM_SAMPLE_SIZE = 5

# A modified z-score of 3.5 (Iglewicz and Hoaglin), expressed in median absolute deviations.
_DEVIATION_LIMIT = Decimal("3.5") / Decimal("0.6745")
# A nearly constant series has almost no deviation, and would make every small change an outlier.
_MINIMUM_RELATIVE_TOLERANCE = Decimal("0.05")


@dataclass(frozen=True, slots=True)
class UsualRange:
    typical: Decimal
    tolerance: Decimal
    # The extremes of the sample without its outliers.
    low: Decimal
    high: Decimal

    def is_outlier(self, amount: Decimal) -> bool:
        return abs(amount - self.typical) > self.tolerance

    def is_outlier_on_same_side(self, amount: Decimal, other_amount: Decimal) -> bool:
        return self.is_outlier(amount) and (amount > self.typical) == (other_amount > self.typical)

    def contains(self, amount: Decimal) -> bool:
        return self.low <= amount <= self.high


def find_usual_range(sample: Sequence[Decimal]) -> UsualRange | None:
    """Return None when `sample` has fewer than MINIMUM_SAMPLE_SIZE amounts."""
    if len(sample) < MINIMUM_SAMPLE_SIZE:
        return None
    typical = median(sample)
    deviation = median(abs(amount - typical) for amount in sample)
    tolerance = max(deviation * _DEVIATION_LIMIT, abs(typical) * _MINIMUM_RELATIVE_TOLERANCE)
    inliers = [amount for amount in sample if abs(amount - typical) <= tolerance]
    return UsualRange(typical, tolerance, min(inliers), max(inliers))
