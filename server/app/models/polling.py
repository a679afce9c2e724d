from datetime import datetime

from sqlalchemy.orm import Mapped

from app.models.base import Base, create_foreign_key


class AgencyBackoff(Base):
    """Exists from a failed read of an agency until the next successful one."""

    __tablename__ = "agency_backoffs"

    agency_id: Mapped[str] = create_foreign_key("agencies.id", primary_key=True, index=False)
    failure_count: Mapped[int]
    paused_until: Mapped[datetime]
