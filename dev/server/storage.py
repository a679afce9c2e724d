"""Prepares and removes a stack's database and Redis keys: python -m server.storage ACTION.

The database's comment holds STACK_ID. A database that another stack filled holds tokens and ids
that this stack's fakes do not know, so it is replaced. One without such a comment never is.
"""

import os
import sys
from pathlib import Path
from typing import Any

import flask_migrate
import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from server.application import create_stack_app

COMMENT_PREFIX = "Greentag stack "
AGENCIES_PATH = Path(__file__).parent.parent / "fakes" / "agencies.toml"
CONNECT_TIMEOUT_SECONDS = 5

DATABASE_URL = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql")
DATABASE_NAME = DATABASE_URL.database or ""


def connect_database(name: str) -> psycopg.Connection[Any]:
    url = DATABASE_URL.set(database=name).render_as_string(hide_password=False)
    return psycopg.connect(url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def execute_on_database(statement: str, *values: str) -> None:
    """Run a statement whose first placeholder is the database's name."""
    with connect_database("postgres") as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(DATABASE_NAME), *values))


def get_database_comment() -> str | None:
    """Return None if the database does not exist, and "" if it has no comment."""
    with connect_database("postgres") as connection:
        row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [DATABASE_NAME],
        ).fetchone()
    return None if row is None else row[0] or ""


def has_tables() -> bool:
    with connect_database(DATABASE_NAME) as connection:
        return connection.execute("SELECT 1 FROM pg_stat_user_tables").fetchone() is not None


def drop_database() -> None:
    execute_on_database("DROP DATABASE IF EXISTS {} WITH (FORCE)")


def delete_redis_keys() -> None:
    client = redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
    if keys := list(client.scan_iter(f"*{os.environ['REDIS_KEY_PREFIX']}*", count=1000)):
        client.delete(*keys)


def create_database() -> bool:
    """Make the database this stack's. Return whether it is new."""
    expected_comment, comment = COMMENT_PREFIX + os.environ["STACK_ID"], get_database_comment()
    if comment == expected_comment:
        return False
    if comment is None or comment.startswith(COMMENT_PREFIX):
        drop_database()
        execute_on_database("CREATE DATABASE {}")
    elif has_tables():
        sys.exit(f"Database {DATABASE_NAME} holds other data; set DATABASE_URL to a new database.")
    execute_on_database("COMMENT ON DATABASE {} IS {}", expected_comment)
    return True


def prepare_storage() -> None:
    delete_redis_keys()
    if create_database():
        Path(os.environ["SNAPSHOT_FILE"]).unlink(missing_ok=True)
    app = create_stack_app()
    with app.app_context():
        flask_migrate.upgrade()
        app.cli.main(["agencies", "load", str(AGENCIES_PATH)], standalone_mode=False)


def remove_storage() -> None:
    if get_database_comment() == COMMENT_PREFIX + os.environ["STACK_ID"]:
        drop_database()
    delete_redis_keys()


if __name__ == "__main__":
    try:
        {"prepare": prepare_storage, "remove": remove_storage}[sys.argv[1]]()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable; start it or set DATABASE_URL ({reason}).")
    except redis.ConnectionError as error:
        sys.exit(f"Redis is not reachable; start it or set REDIS_URL ({error})")
