"""Recognises TDS sections and GST components in column values and account names."""

import re
import tomllib
from enum import StrEnum
from functools import lru_cache
from importlib.resources import files

_CODES_BY_SECTION: dict[str, list[str]] = tomllib.loads(
    files("tieout.ledger.metrics").joinpath("tds_sections.toml").read_text("utf-8")
)
SECTION_BY_PAYMENT_CODE = {code: section for section, codes in _CODES_BY_SECTION.items() for code in codes}

_SECTION_PATTERN = re.compile(r"(?<![0-9])(19[2-6])(?![0-9])(?:[ -]?([A-Z]{1,3})\b)?")
_PAYMENT_CODE_PATTERN = re.compile(r"(?<![0-9])10[0-9]{2}(?![0-9])")
# 194J(a) and 194J(b) are clauses of one section, whereas 194IA and 194IB are sections of their own.
_SECTION_BY_CLAUSE = {"194JA": "194J", "194JB": "194J"}


class GstComponent(StrEnum):
    CGST = "CGST"
    SGST = "SGST"
    IGST = "IGST"
    CESS = "Cess"


_COMPONENT_PATTERNS = {
    GstComponent.CESS: re.compile(r"\bcess\b", re.IGNORECASE),
    GstComponent.CGST: re.compile(r"\bc[. -]?gst|\bcentral (gst|tax)", re.IGNORECASE),
    GstComponent.SGST: re.compile(r"\b(s|ut)[. -]?gst|\bstate (gst|tax)", re.IGNORECASE),
    GstComponent.IGST: re.compile(r"\bi[. -]?gst|\bintegrated (gst|tax)", re.IGNORECASE),
}


@lru_cache(maxsize=1024)
def find_tds_section(text: str) -> str | None:
    """Return the section that `text` names, such as "194C" for "Sec 194-C" and for "1023"."""
    if match := _SECTION_PATTERN.search(text.upper()):
        # Only 194 and 196 have lettered sections; after another number, letters start the next word.
        section = match[1] + (match[2] or "") if match[1] in ("194", "196") else match[1]
        return _SECTION_BY_CLAUSE.get(section, section)
    if match := _PAYMENT_CODE_PATTERN.search(text):
        return SECTION_BY_PAYMENT_CODE.get(match[0], match[0])
    return None


@lru_cache(maxsize=1024)
def find_gst_component(account_name: str) -> GstComponent | None:
    return next((key for key, pattern in _COMPONENT_PATTERNS.items() if pattern.search(account_name)), None)
