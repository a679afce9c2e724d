"""Migrations, and the backup and restore commands of docs/production.md."""

import subprocess

import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from app.extensions import db
from tests.factories import create_inspection, create_permit
from tests.sync_helpers import get_sync_page

RESTORE_OPTIONS = ["--clean", "--if-exists", "--no-owner", "--single-transaction"]


def list_schema_differences():
    with db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        return compare_metadata(context, db.metadata)


def get_sequence(page):
    return int(page["cursor"].split(".")[1])


def test_models_and_migrations_agree(app):
    assert list_schema_differences() == []


def test_downgrade_removes_the_schema_and_upgrade_restores_it(app):
    flask_migrate.downgrade(revision="base")
    table_names = inspect(db.engine).get_table_names()
    flask_migrate.upgrade()

    assert table_names == ["alembic_version"]
    assert list_schema_differences() == []


def test_cursor_from_before_a_restore_starts_a_full_sync(client, user, database_url, tmp_path):
    permit = create_permit(user)
    dump_path = tmp_path / "greentag.dump"
    subprocess.run(["pg_dump", "--format=custom", f"--file={dump_path}", database_url], check=True)
    create_inspection(permit)
    old_page = get_sync_page(client)
    db.session.rollback()

    restore_command = ["pg_restore", *RESTORE_OPTIONS, f"--dbname={database_url}", dump_path]
    subprocess.run(restore_command, check=True)
    flask_migrate.upgrade()
    expected_ids = {str(create_inspection(permit).id) for _ in range(3)}
    page = get_sync_page(client, old_page["cursor"])

    assert get_sequence(page) > get_sequence(old_page)
    assert page["isFullSync"]
    assert {inspection["id"] for inspection in page["changes"]["inspections"]} == expected_ids
