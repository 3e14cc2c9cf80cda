"""Argon2id password hashes."""

import unicodedata
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from meguri.tokens import generate_token

hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return hasher.hash(_normalize_password(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take equally long for `password_hash=None`, so that timing reveals no unknown address."""
    try:
        return hasher.verify(password_hash or _get_dummy_hash(), _normalize_password(password))
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    # Keyboards differ in the width and composition of the characters that they produce.
    return unicodedata.normalize("NFKC", password)


@cache
def _get_dummy_hash() -> str:
    return hash_password(generate_token())
