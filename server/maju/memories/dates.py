"""A memory's date. It is one value, so that edits from two devices cannot combine into February 31."""

from calendar import monthrange
from typing import Literal, Self

from pydantic import ConfigDict, Field, model_validator

from maju.schemas import ApiModel

Calendar = Literal["solar", "koreanLunar", "chineseLunar", "vietnameseLunar"]

MAX_LUNAR_DAY = 30
ANY_LEAP_YEAR = 2000


class MemoryDate(ApiModel):
    """year, month and day count in calendar."""

    model_config = ConfigDict(frozen=True)

    calendar: Calendar = "solar"
    year: int | None = Field(default=None, ge=1900, le=2100)
    month: int = Field(ge=1, le=12)
    day: int = Field(ge=1)
    is_leap_month: bool = False

    @model_validator(mode="after")
    def check_day_exists(self) -> Self:
        is_solar = self.calendar == "solar"
        day_count = monthrange(self.year or ANY_LEAP_YEAR, self.month)[1] if is_solar else MAX_LUNAR_DAY
        if self.day > day_count:
            raise ValueError(f"day must not exceed {day_count}")
        if is_solar and self.is_leap_month:
            raise ValueError("is_leap_month needs a lunar calendar")
        return self
