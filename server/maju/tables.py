"""Imports every model, so that metadata describes the whole schema."""

import maju.accounts.models
import maju.billing.models
import maju.calls.models
import maju.companion.models
import maju.conversations.models
import maju.files.models
import maju.games.models
import maju.glossaries.models
import maju.health.models
import maju.limits.models
import maju.memories.models
import maju.rooms.models
import maju.songs.models
import maju.sync.models
from maju.database import Base

__all__ = ["maju", "metadata"]

metadata = Base.metadata
