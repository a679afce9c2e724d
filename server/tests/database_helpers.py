"""Reads rows and records statements for assertions."""

from contextlib import contextmanager

from sqlalchemy import event, select

from app.extensions import db
from app.models.agency import AgencyLink


def get_user_link(user_id):
    return db.session.scalars(select(AgencyLink).filter_by(user_id=user_id)).one()


@contextmanager
def record_statements():
    statements = []

    def append_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    yield statements
    event.remove(db.engine, "before_cursor_execute", append_statement)
