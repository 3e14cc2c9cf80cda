"""Imports every feature's models, so that `Base.metadata` is complete for Alembic."""

import meguri.accounts.models
import meguri.auth.models
import meguri.checklists.models
import meguri.editions.models  # noqa: F401
from meguri.database import Base

metadata = Base.metadata
