"""Encrypts agency tokens at rest."""

from cryptography.fernet import Fernet, MultiFernet

from app.config import get_settings


def get_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in get_settings().agency_token_keys])


def encrypt_token(token: str) -> str:
    return get_cipher().encrypt(token.encode()).decode()


def decrypt_token(encrypted_token: str) -> str:
    return get_cipher().decrypt(encrypted_token).decode()
