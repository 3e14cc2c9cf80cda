"""English and Japanese text for pages and mail, from strings/<namespace>.toml."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Literal, get_args

Language = Literal["en", "ja"]

LANGUAGES: tuple[Language, ...] = get_args(Language)
STRINGS_DIRECTORY = Path(__file__).parent / "strings"


@cache
def load_strings() -> dict[str, dict[str, str]]:
    """Map each "<namespace>.<name>" to its variants: en, ja and optionally en_one."""
    return {
        f"{path.stem}.{name}": variants
        for path in STRINGS_DIRECTORY.glob("*.toml")
        for name, variants in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


def translate(language: Language, key: str, /, **values: object) -> str:
    """Return the text of `key` with `values` filled in. count=1 selects the singular."""
    variants = load_strings()[key]
    text = variants[language]
    if values.get("count") == 1:
        text = variants.get(f"{language}_one", text)
    return text.format(**values)
