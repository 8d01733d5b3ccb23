"""Turns dictated numbers into digits: "twenty twenty six", "one ninety four" and "thirty first"."""

from tieout.assistant.understanding.terms import Token

_SMALL_NUMBERS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen "
    "seventeen eighteen nineteen"
)
_TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
_VALUES = {word: value for value, word in enumerate(_SMALL_NUMBERS.split())} | {
    word: 20 + 10 * index for index, word in enumerate(_TENS.split())
}
_ORDINAL_DAYS = {
    ("thirty", "first"): "31st",
    ("twenty", "eighth"): "28th",
    ("twenty", "ninth"): "29th",
    ("thirtieth",): "30th",
    ("fifteenth",): "15th",
}
NUMBER_WORDS = frozenset({*_VALUES, "hundred", "thousand", "thirtieth", "fifteenth"})
WORDS_BY_NUMBER = {str(value): word for word, value in _VALUES.items()}

# "One" is a number only after these; elsewhere it is a pronoun, as in "the steel one".
_WORDS_BEFORE_NUMERIC_ONE = ("q", "h", "quarter", "half", "top", "gstr", "period", "last", "past", "number")


def join_spoken_numbers(tokens: list[Token]) -> list[Token]:
    words = [token.text for token in tokens]
    joined = []
    index = 0
    while index < len(tokens):
        text, length = _read_number(words, index)
        joined.append(tokens[index] if text == words[index] else Token(text, tokens[index].clause_index))
        index += length
    return joined


def _read_number(words: list[str], start: int) -> tuple[str, int]:
    """Return the text of the token at `start` and the number of words that it stands for."""
    for phrase, day in _ORDINAL_DAYS.items():
        if tuple(words[start : start + len(phrase)]) == phrase:
            return day, len(phrase)
    first = _read_below_hundred(words, start)
    if first is None:
        return words[start], 1
    value, index = first
    for scale_word, scale in (("thousand", 1000), ("hundred", 100)):
        if words[index : index + 1] == [scale_word]:
            rest_start = index + 1 + (words[index + 1 : index + 2] == ["and"])
            rest, end = _read_below_hundred(words, rest_start) or (0, index + 1)
            return str(value * scale + rest), end - start
    if words[start : start + 2] == ["one", "nine"] and (last := _read_below_hundred(words, start + 2)):
        return f"19{last[0]}", last[1] - start
    second = _read_below_hundred(words, index)
    # Years, sections and payment codes are dictated in pairs: 20|26, 1|94 and 10|23.
    if second is not None and value in (1, 10, 20) and second[0] >= 10:
        return f"{value}{second[0]}", second[1] - start
    if value == 1 and (start == 0 or words[start - 1] not in _WORDS_BEFORE_NUMERIC_ONE):
        return words[start], 1
    return str(value), index - start


def _read_below_hundred(words: list[str], start: int) -> tuple[int, int] | None:
    """Return the value that begins at `start` and the index after it."""
    value = _VALUES.get(words[start]) if start < len(words) else None
    if value is None:
        return None
    units = _VALUES.get(words[start + 1], 0) if start + 1 < len(words) else 0
    return (value + units, start + 2) if value >= 20 and 0 < units < 10 else (value, start + 1)
