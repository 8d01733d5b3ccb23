"""Base model and field types of the HTTP API."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, WithJsonSchema
from pydantic.alias_generators import to_camel

_AMOUNT_PATTERN = re.compile(r"-?[0-9]{1,16}(\.[0-9]{1,2})?")
_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str


def _parse_amount(value: object) -> Decimal:
    # A JSON number is refused because the JSON parser has already rounded it to a float.
    if not isinstance(value, str) or not _AMOUNT_PATTERN.fullmatch(value):
        raise ValueError('expected a string with at most 16 digits and 2 decimals, such as "-1250.50"')
    return Decimal(value) + Decimal("0.00")


def _validate_storable_text(value: str) -> str:
    if _UNSTORABLE_CHARACTERS.search(value):
        raise ValueError("expected text without NUL characters or unpaired surrogates")
    return value


AmountInput = Annotated[Decimal, BeforeValidator(_parse_amount), WithJsonSchema({"type": "string"})]
TextInput = Annotated[str, AfterValidator(_validate_storable_text)]
