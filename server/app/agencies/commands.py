"""The `flask agencies` commands."""

from pathlib import Path

import click
from cryptography.fernet import InvalidToken
from flask.cli import AppGroup
from sqlalchemy import select

from app.agencies.catalog import save_agencies
from app.agencies.config_file import AgencyFileError, load_agency_file
from app.agencies.encryption import get_cipher
from app.extensions import db
from app.models.agency import AgencyToken
from app.transactions import commit

agency_commands = AppGroup("agencies", help="Manage agencies and their tokens.")


@agency_commands.command("load")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def load_agencies(path: Path) -> None:
    """Create or update the agencies in the TOML file at PATH."""
    try:
        definitions = load_agency_file(path)
    except AgencyFileError as error:
        raise click.ClickException(str(error)) from None
    save_agencies(definitions)
    for definition in definitions:
        click.echo(f"Loaded {definition.id}: {definition.name} ({definition.timezone})")


@agency_commands.command("rotate-keys")
def rotate_keys() -> None:
    """Encrypt every agency token again with the first of AGENCY_TOKEN_KEYS."""
    cipher = get_cipher()
    token_ids = db.session.scalars(select(AgencyToken.id)).all()
    for token_id in token_ids:
        # The row lock keeps a concurrent refresh from being overwritten with its old tokens.
        if row := db.session.get(AgencyToken, token_id, with_for_update=True):
            try:
                row.encrypted_access_token = cipher.rotate(row.encrypted_access_token).decode()
                row.encrypted_refresh_token = cipher.rotate(row.encrypted_refresh_token).decode()
            except InvalidToken:
                raise click.ClickException(
                    f"No key in AGENCY_TOKEN_KEYS decrypts link {row.link_id}; add the old key."
                ) from None
        commit()
    click.echo(f"Encrypted the tokens of {len(token_ids)} links with the first key.")
