"""Imports every model, so that metadata describes the whole schema."""

import maju.accounts.models
import maju.files.models
import maju.health.models
import maju.limits.models
from maju.database import Base

__all__ = ["maju", "metadata"]

metadata = Base.metadata
