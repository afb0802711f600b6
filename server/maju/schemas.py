"""The base class of all request, response and socket message schemas."""

import re
from typing import Self

from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel

MAX_TEXT_LENGTH = 5_000

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def has_unstorable_text(value: object) -> bool:
    if isinstance(value, str):
        return UNSTORABLE_CHARACTERS.search(value) is not None
    if isinstance(value, dict):
        return any(map(has_unstorable_text, [*value.keys(), *value.values()]))
    return isinstance(value, list) and any(map(has_unstorable_text, value))


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )

    @model_validator(mode="after")
    def reject_unstorable_text(self) -> Self:
        for name, value in vars(self).items():
            if has_unstorable_text(value):
                raise ValueError(f"{name} must not contain NUL or a lone surrogate")
        return self


class ErrorResponse(ApiModel):
    code: str
    message: str
