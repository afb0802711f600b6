"""Pattern-based memory extraction for plainly stated dates and facts in English and Korean."""

import calendar
import re
from collections.abc import Sequence
from datetime import date, timedelta

from maju.engines.companion import KnownMemory, MemoryProposal, StatedDate, UserStatement
from maju.memories.dates import Calendar
from maju.memories.models import Occasion

MONTH_NUMBERS = {name.lower(): number for number, name in enumerate(calendar.month_abbr) if name}
MONTH = (
    r"(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?"
)
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?\b"
YEAR = r"(?:,? (?P<year>(?:19|20)\d\d))?"
DATE_PATTERNS = [
    re.compile(rf"\b{MONTH} (?:the )?{DAY}{YEAR}", re.IGNORECASE),
    re.compile(rf"\b{DAY} (?:of )?{MONTH}{YEAR}", re.IGNORECASE),
    re.compile(
        r"(?:(?P<year>(?:19|20)\d\d)년 ?)?(?:음력 ?)?(?:윤달? ?)?(?P<month>\d{1,2})월 ?(?P<day>\d{1,2})일"
    ),
    re.compile(r"(?P<year>(?:19|20)\d\d/)?\b(?P<month>\d{1,2})/(?P<day>\d{1,2})\b"),
]
DAY_OFFSETS = {"today": 0, "오늘": 0, "tomorrow": 1, "내일": 1}

LABEL_PATTERNS = [
    re.compile(
        r"\b(?:(?:my|our) (?P<relation>(?:[\w'’-]+ ){1,3}?)|(?P<name>[\w-]+['’]s )|(?P<own>(?:my|our) )|)"
        r"(?P<event>birthday|(?:wedding )?anniversary|wedding|exam|interview|graduation)\b",
        re.IGNORECASE,
    ),
    re.compile(
        r"(?:(?!오늘|내일|우리 )\b(?P<name>[가-힣]+ ))?"
        r"(?P<event>생일|생신|(?:결혼 ?)?기념일|제사|결혼식|시험|면접)"
    ),
]
BIRTHDAY_PATTERN = re.compile(r"birthday|생일|생신", re.IGNORECASE)
ANNIVERSARY_PATTERN = re.compile(r"anniversary|기념일", re.IGNORECASE)
CORRECTION_PATTERN = re.compile(
    r"\b(?:sorry|actually|i mean|i meant|oops|no,)|아니|미안|죄송|사실", re.IGNORECASE
)
FACT_PATTERN = re.compile(
    r"\bI (?:work|live|like|love|study|passed|don['’]t eat|do not eat|am allergic)\b.+"
    r"|\bmy name is .+"
    r"|(?:저는|나는) .*(?:일해|일합니다|살아|삽니다|좋아해|좋아합니다).*",
    re.IGNORECASE,
)
CLAUSE_BOUNDARY_PATTERN = re.compile(r"[.!?\n]+\s+(?!\d)|\n|,? and (?=my |our |I )|그리고|(?<=이고),? ")


def extract_memories(
    statements: Sequence[UserStatement], known_memories: Sequence[KnownMemory]
) -> list[MemoryProposal]:
    proposals: list[MemoryProposal] = []
    latest_date_memory = next((memory for memory in known_memories if memory.date), None)
    for statement_index, statement in enumerate(statements):
        for clause in CLAUSE_BOUNDARY_PATTERN.split(statement.text):
            is_correction = CORRECTION_PATTERN.search(statement.text) is not None
            memory = _parse_date_memory(clause, statement, latest_date_memory if is_correction else None)
            if memory:
                latest_date_memory = memory
            elif fact := FACT_PATTERN.search(clause):
                memory = KnownMemory(_capitalize(fact.group().rstrip(".!"))[:200], None)
            else:
                continue
            proposals.append(
                MemoryProposal(
                    statement_index=statement_index,
                    quote=clause[:200],
                    text=memory.text,
                    date=memory.date,
                    known_memory_index=None,
                )
            )
    return proposals


def _parse_date_memory(
    clause: str, statement: UserStatement, corrected_memory: KnownMemory | None
) -> KnownMemory | None:
    numbers = _parse_date_numbers(clause, statement.local_date)
    label = _parse_label(clause)
    calendar_name = _parse_calendar(clause, statement.language)
    if label is None and corrected_memory and corrected_memory.date:
        label = corrected_memory.text
        calendar_name = calendar_name or corrected_memory.date.calendar
    if numbers is None or label is None:
        return None

    year, month, day = numbers
    occasion = _parse_occasion(label)
    is_recurring = occasion != "other" or "제사" in label
    stated_date = StatedDate(
        calendar=calendar_name or "solar",
        year=year,
        month=month,
        day=day,
        is_leap_month=re.search(r"\bleap\b|윤달|윤 ?\d", clause, re.IGNORECASE) is not None,
        is_recurring=is_recurring,
        occasion=occasion,
    )
    return KnownMemory(label, stated_date)


def _parse_date_numbers(clause: str, today: date) -> tuple[int | None, int, int] | None:
    for pattern in DATE_PATTERNS:
        if match := pattern.search(clause):
            month = MONTH_NUMBERS.get(match["month"][:3].lower()) or int(match["month"])
            year = int(match["year"][:4]) if match["year"] else None
            day = int(match["day"])
            return (year, month, day) if 1 <= month <= 12 and 1 <= day <= 31 else None
    for word, offset in DAY_OFFSETS.items():
        if word in clause.lower() and not clause.endswith("?"):
            relative_date = today + timedelta(days=offset)
            return None, relative_date.month, relative_date.day
    return None


def _parse_label(clause: str) -> str | None:
    for pattern in LABEL_PATTERNS:
        if match := pattern.search(clause):
            return _capitalize("".join(part for part in match.groups() if part))
    return None


def _parse_calendar(clause: str, language: str) -> Calendar | None:
    text = clause.lower()
    if "solar" in text or "양력" in text:
        return "solar"
    if "lunar" not in text and "음력" not in text:
        return None
    if "chinese" in text or language == "zh":
        return "chineseLunar"
    if "vietnamese" in text or language == "vi":
        return "vietnameseLunar"
    return "koreanLunar"


def _parse_occasion(label: str) -> Occasion:
    if BIRTHDAY_PATTERN.search(label):
        return "birthday"
    return "anniversary" if ANNIVERSARY_PATTERN.search(label) else "other"


def _capitalize(text: str) -> str:
    return text[0].upper() + text[1:]
