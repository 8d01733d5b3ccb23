"""Sets an amount that is the same in both ranges against the group's earlier months."""

from datetime import date
from decimal import Decimal

from tieout.ledger.periods import MonthRange, add_months, format_month
from tieout.variances.facts import VarianceFacts
from tieout.variances.wording import format_amount


def describe_unchanged_history(facts: VarianceFacts) -> str | None:
    """Return None when the monthly amounts do not reach back to the prior range."""
    amounts = _list_monthly_amounts(facts)
    first_compared_month = facts.comparison.prior.first
    if first_compared_month not in amounts:
        return None
    compared_amounts = [amount for month, amount in amounts.items() if month >= first_compared_month]
    low, high = min(compared_amounts), max(compared_amounts)
    if low != high:
        noun = "month-end balance" if facts.is_balance else "monthly amount"
        return (
            f"From {format_month(first_compared_month)} on, the {noun} ranged from "
            f"{format_amount(facts, low)} to {format_amount(facts, high)}."
        )
    last_other_month = next((month for month, amount in amounts.items() if amount != low), None)
    if last_other_month is not None and low == 0:
        amount_text = format_amount(facts, amounts[last_other_month])
        noun = "a balance" if facts.is_balance else "activity"
        return f"It last had {noun} in {format_month(last_other_month)} ({amount_text})."
    if last_other_month is None:
        since = f"{format_month(min(amounts))}, as far back as the imports show"
    else:
        amount_text = format_amount(facts, amounts[last_other_month])
        since = f"{format_month(add_months(last_other_month, 1))}, after {amount_text} the month before"
    if low == 0:
        return f"It has been nil every month since {since}."
    if facts.is_balance:
        return f"It has closed at this balance every month since {since}."
    return f"It has been {format_amount(facts, low)} every month since {since}."


def _list_monthly_amounts(facts: VarianceFacts) -> dict[date, Decimal]:
    """Return each month's balance or activity, newest first, up to a missing one."""
    get_amount = facts.get_amount if facts.is_balance else facts.get_movement
    amounts = {}
    month = facts.comparison.current.last
    while (amount := get_amount(MonthRange(month, month))) is not None:
        amounts[month] = amount
        month = add_months(month, -1)
    return amounts
