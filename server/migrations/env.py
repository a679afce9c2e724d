"""Alembic environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from app.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, compare_type=True)
    with context.begin_transaction():
        context.run_migrations()
