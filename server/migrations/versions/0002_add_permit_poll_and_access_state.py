"""Add permits.poll_failure_count and permits.inaccessible_since."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "permits", sa.Column("poll_failure_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "permits", sa.Column("inaccessible_since", sa.DateTime(timezone=True), nullable=True)
    )


def downgrade() -> None:
    op.drop_column("permits", "inaccessible_since")
    op.drop_column("permits", "poll_failure_count")
