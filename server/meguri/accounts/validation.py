"""The rules for each account field, shared by pages and commands."""

import unicodedata

from email_validator import EmailNotValidError, validate_email

from meguri.accounts.models import MAX_DISPLAY_NAME_LENGTH

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_email(email: str) -> str:
    """Ignore case, surrounding spaces, and the full-width characters of a Japanese keyboard."""
    return unicodedata.normalize("NFKC", email).strip().lower()


def is_valid_email(email: str) -> bool:
    try:
        validate_email(email, check_deliverability=False)
    except EmailNotValidError:
        return False
    return email.isascii()


def is_valid_password(password: str) -> bool:
    return MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH


def is_valid_display_name(display_name: str) -> bool:
    has_control_character = any(unicodedata.category(char) == "Cc" for char in display_name)
    return 1 <= len(display_name) <= MAX_DISPLAY_NAME_LENGTH and not has_control_character
