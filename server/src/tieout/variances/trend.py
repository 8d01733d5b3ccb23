"""Sets a variance against the group's own history. It needs balances only."""

from dataclasses import dataclass
from decimal import Decimal
from statistics import median

from tieout.ledger.money import ZERO
from tieout.ledger.periods import MonthRange, add_months, format_month_range
from tieout.variances.facts import VarianceFacts
from tieout.variances.statistics import MINIMUM_SAMPLE_SIZE, find_usual_range
from tieout.variances.unchanged import describe_unchanged_history
from tieout.variances.wording import format_amount, format_count, format_magnitude, name_month, name_range

_MAX_SAMPLE_SIZE = 12
_MINIMUM_STREAK_LENGTH = 4
_SEASONAL_YEAR_COUNT = 2


@dataclass(frozen=True, slots=True)
class Trend:
    sentence: str
    # The same finding as a continuation of the first sentence, where it has such a form.
    clause: str | None = None


def list_earlier_movements(facts: VarianceFacts, months: MonthRange) -> list[Decimal]:
    """Return the movements of the equally long ranges before `months`, newest first, up to a missing one."""
    step = 1 if months.month_count == 1 else max(months.month_count, facts.comparison.step_month_count)
    movements: list[Decimal] = []
    while len(movements) < _MAX_SAMPLE_SIZE:
        movement = facts.get_movement(months.shift(-step * (len(movements) + 1)))
        if movement is None:
            break
        movements.append(movement)
    return movements


def name_sample(months: MonthRange, sample_size: int, adjective: str = "previous") -> str:
    units = {1: "months", 3: "quarters", 12: "years"}
    return (
        f"the {adjective} {format_count(sample_size)} {units.get(months.month_count, 'comparable periods')}"
    )


def describe_trend(facts: VarianceFacts) -> Trend | None:
    """Return the most telling finding about the history, or None when there is too little of it."""
    if not facts.change:
        sentence = describe_unchanged_history(facts)
    elif facts.is_balance:
        sentence = _describe_seasonality(facts) or _describe_balance_trend(facts)
    else:
        sentence = _describe_seasonality(facts) or _describe_step_change(facts) or _describe_streak(facts)
        if sentence is None:
            return _describe_activity_level(facts)
    return Trend(sentence) if sentence else None


def _describe_seasonality(facts: VarianceFacts) -> str | None:
    """Report a change that stands out and that each of the last known years showed at the same time."""
    comparison = facts.comparison
    step = comparison.step_month_count
    if step >= 12:
        return None

    def get_change(month_offset: int) -> Decimal | None:
        current = facts.get_amount(comparison.current.shift(-month_offset))
        prior = facts.get_amount(comparison.prior.shift(-month_offset))
        return None if current is None or prior is None else current - prior

    other_changes = [
        abs(change) for offset in range(step, 24, step) if (change := get_change(offset)) is not None
    ]
    year_offsets = [12 * (index + 1) for index in range(_SEASONAL_YEAR_COUNT)]
    earlier_changes = [change for offset in year_offsets if (change := get_change(offset)) is not None]
    if get_change(12) is None or len(other_changes) < MINIMUM_SAMPLE_SIZE:
        return None
    # One earlier year is weaker evidence than two, so its change must stand out further.
    threshold = median(other_changes) * (2 if len(earlier_changes) > 1 else 3)
    stands_out = all(abs(change) > threshold for change in (facts.change, *earlier_changes))
    if not stands_out or not all(Decimal("0.5") <= change / facts.change <= 2 for change in earlier_changes):
        return None
    repetition = ", as did the year before" if len(earlier_changes) > 1 else ""
    return (
        f"It looks seasonal: {format_month_range(comparison.current.shift(-12))} showed a similar "
        f"{_name_direction(facts)} ({format_magnitude(facts, earlier_changes[0])})"
        f"{repetition}."
    )


def _name_direction(facts: VarianceFacts) -> str:
    return "rise" if facts.change > 0 else "fall"


def _describe_step_change(facts: VarianceFacts) -> str | None:
    """Report a fixed monthly amount that moved to another fixed amount between the two ranges."""
    months = MonthRange(facts.comparison.prior.first, facts.comparison.current.last).list_months()
    amounts = [facts.get_movement(MonthRange(month, month)) for month in [add_months(months[0], -1), *months]]
    steps = [index for index in range(len(months)) if amounts[index] != amounts[index + 1]]
    before, after = amounts[0], amounts[-1]
    if len(steps) != 1 or not before or not after:
        return None
    return (
        f"The monthly amount went from {format_amount(facts, before)} to {format_amount(facts, after)} "
        f"in {name_month(facts, months[steps[0]])}"
        f"{'' if steps[0] == len(months) - 1 else ' and has stayed there'}."
    )


def _describe_streak(facts: VarianceFacts) -> str | None:
    months = facts.current_months
    amounts = [facts.get_movement(months) or 0, *list_earlier_movements(facts, months)]
    streak_length = 0
    while (
        streak_length + 1 < len(amounts)
        and (amounts[streak_length] - amounts[streak_length + 1]) * facts.change > 0
    ):
        streak_length += 1
    if streak_length < _MINIMUM_STREAK_LENGTH:
        return None
    verb = "risen" if facts.change > 0 else "fallen"
    return f"It has now {verb} in each of {name_sample(months, streak_length, 'last')}."


def _describe_activity_level(facts: VarianceFacts) -> Trend | None:
    months = facts.current_months
    current, prior = facts.variance.current, facts.variance.prior
    sample = list_earlier_movements(facts, months)
    usual = find_usual_range(sample)
    if usual is None or current is None or prior is None:
        return None
    subject, period = name_range(facts, months), name_sample(months, len(sample))
    if sample.count(ZERO) * 2 > len(sample):
        return _describe_sparse_activity(facts, sample, current)
    typical = format_amount(facts, usual.typical)
    position = "above" if current > usual.typical else "below"
    if usual.is_outlier(current):
        finding = f"well {position} the typical {typical} of {period}"
        year_earlier = facts.get_movement(months.shift(-12))
        if year_earlier and usual.is_outlier_on_same_side(year_earlier, current):
            finding += f", as was {format_month_range(months.shift(-12))}, so it looks seasonal"
        elif usual.is_outlier_on_same_side(prior, current):
            return Trend(f"Both periods are {finding}.")
    elif usual.is_outlier(prior) and facts.comparison.step_month_count < 12:
        finding = (
            f"back near the typical {typical} after an unusual {name_range(facts, facts.comparison.prior)}"
        )
    elif not min(sample) <= current <= max(sample):
        finding = f"{position} each of {period}, which were typically {typical}"
    elif usual.low == usual.high or not usual.contains(current):
        finding = f"in line with {period}, which were typically {typical}"
    else:
        bounds = f"{format_amount(facts, usual.low)} to {format_amount(facts, usual.high)}"
        finding = f"within the usual range of {bounds} over {period}"
    return Trend(f"{subject} is {finding}.", f", {finding}")


def _describe_sparse_activity(facts: VarianceFacts, sample: list[Decimal], current: Decimal) -> Trend:
    """Describe a group that had no activity in most of `sample`."""
    months = facts.current_months
    active_count = sum(amount != 0 for amount in sample)
    if active_count and current and all(sample[:active_count]):
        step = months.month_count if months.month_count == 1 else facts.comparison.step_month_count
        start = name_range(facts, months.shift(-active_count * step))
        rank = f", and {name_range(facts, months)} is the highest so far" if current > max(sample) else ""
        return Trend(f"The activity only began in {start}{rank}.")
    if (
        current
        and months.month_count == 1
        and active_count > 1
        and all(bool(amount) == (index % 3 == 2) for index, amount in enumerate(sample))
    ):
        previous = f"{format_amount(facts, sample[2])} in {name_range(facts, months.shift(-3))}"
        return Trend(f"It is booked every third month, and was {previous}.")
    frequency = f"only {format_count(active_count)}" if active_count else "none"
    return Trend(f"It had activity in {frequency} of {name_sample(months, len(sample))}.")


def _describe_balance_trend(facts: VarianceFacts) -> str | None:
    months = facts.current_months
    sample = list_earlier_movements(facts, months)
    usual = find_usual_range(sample)
    if usual is None:
        return _describe_monthly_path(facts)
    period = name_sample(months, len(sample))
    if (equal_count := sample.count(facts.change)) * 2 > len(sample):
        frequency = "each" if equal_count == len(sample) else format_count(equal_count)
        return f"It moved by the same amount in {frequency} of {period}."
    if not any(sample):
        return f"It had not moved in {period}."
    typical_size = format_magnitude(facts, median(abs(movement) for movement in sample))
    if usual.is_outlier(facts.change):
        if usual.low == usual.high == 0:
            return f"It moved in only {format_count(sum(amount != 0 for amount in sample))} of {period}."
        return f"That is unusual: in {period} it typically moved by {typical_size}."
    if abs(facts.change) > max(abs(movement) for movement in sample):
        return f"It is a larger move than in any of {period}, when {typical_size} was typical."
    if all(movement * facts.change > 0 for movement in sample):
        verb = "rose" if facts.change > 0 else "fell"
        return f"It also {verb} in each of {period}, typically by {typical_size}."
    usual_limit = max(abs(usual.low), abs(usual.high))
    largest_size = format_magnitude(facts, usual_limit)
    if abs(facts.change) > usual_limit:
        return f"That is more than its typical move of {typical_size} in {period}, but not exceptional."
    return f"That is within its usual range: moves of up to {largest_size} were normal in {period}."


def _describe_monthly_path(facts: VarianceFacts) -> str | None:
    """Say how a balance got from one end of a long range to the other."""
    months = facts.current_months.list_months()
    movements = {
        month: movement
        for month in months
        if (movement := facts.get_movement(MonthRange(month, month))) is not None
    }
    if len(months) < _MINIMUM_STREAK_LENGTH or len(movements) < len(months):
        return None
    moving_months = [month for month in months if movements[month]]
    if len(moving_months) == 1:
        return f"The whole change came in {name_month(facts, moving_months[0])}."
    if all(movement * facts.change > 0 for movement in movements.values()):
        return f"It moved the same way in each of the {format_count(len(months))} months."
    balances = [facts.get_amount(MonthRange(month, month)) or ZERO for month in months]
    *earlier_balances, closing_balance = balances
    low, high = min(earlier_balances), max(earlier_balances)
    bounds = f"{format_amount(facts, low)} to {format_amount(facts, high)}"
    if low <= closing_balance <= high:
        return f"The balance stays within its range over those months, {bounds}."
    position = "above" if closing_balance > high else "below"
    return f"It closes {position} every month-end in between, which ran from {bounds}."
