from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base, get_current_time
from maju.languages import LanguageCode

RoomType = Literal["group", "lecture", "dialect"]
RoomState = Literal["open", "ended"]
CallState = Literal["none", "voice", "video"]
DialectId = Literal[
    "gyeongsang",
    "jeolla",
    "chungcheong",
    "jeju",
    "southern",
    "newYork",
    "boston",
    "kansai",
    "hakata",
    "tohoku",
]
ParticipantRole = Literal["host", "member"]
# An absent participant timed out, and is readmitted without the code if capacity allows.
ParticipantStatus = Literal["present", "absent", "left", "kicked"]
RoomEventType = Literal[
    "join",
    "leave",
    "utterance",
    "participants",
    "callState",
    "kick",
    "end",
    "file",
    "joinRefused",
    "speechStart",
    "speechEnd",
]


class Room(Base):
    __tablename__ = "rooms"
    __table_args__ = (
        Index("uq_rooms_open_code", "code", unique=True, postgresql_where=text("state = 'open'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str]
    host_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    type: Mapped[RoomType] = mapped_column(Text)
    dialect: Mapped[DialectId | None] = mapped_column(Text)
    capacity: Mapped[int]
    state: Mapped[RoomState] = mapped_column(Text, default="open")
    call_state: Mapped[CallState] = mapped_column(Text, default="none")
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[datetime | None]


class Participant(Base):
    __tablename__ = "participants"
    __table_args__ = (Index(None, "user_id", "joined_at"),)

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    display_name: Mapped[str]
    language: Mapped[LanguageCode]
    role: Mapped[ParticipantRole] = mapped_column(Text)
    status: Mapped[ParticipantStatus] = mapped_column(Text)
    # The participant reads the events after join_sequence and, having left, up to leave_sequence.
    join_sequence: Mapped[int]
    leave_sequence: Mapped[int | None]
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    left_at: Mapped[datetime | None]


class RoomEvent(Base):
    """One entry of a room's log. It has no payload, so deleting a user leaves no trace of them here."""

    __tablename__ = "room_events"

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"), primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    type: Mapped[RoomEventType] = mapped_column(Text)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    utterance_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("utterances.id", ondelete="CASCADE"), unique=True
    )


class SharedFile(Base):
    __tablename__ = "shared_files"
    __table_args__ = (Index(None, "room_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id", ondelete="CASCADE"), primary_key=True)
    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"))
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
