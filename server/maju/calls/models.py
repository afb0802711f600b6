from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base, get_current_time

CallKind = Literal["voice", "video"]


class CallMember(Base):
    """One open call socket. A room's call lasts while it has a member."""

    __tablename__ = "call_members"
    __table_args__ = (UniqueConstraint("room_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Each call has its own media room, so closing one call cannot disturb the next.
    call_id: Mapped[UUID]
    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[CallKind] = mapped_column(Text)
    is_muted: Mapped[bool] = mapped_column(default=False)
    is_camera_on: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
