from string import Formatter

import pytest

from meguri.i18n import load_strings, translate


def get_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name}


def test_every_string_has_same_placeholders_in_both_languages():
    mismatched_keys = [
        key
        for key, variants in load_strings().items()
        if get_placeholders(variants["en"]) != get_placeholders(variants["ja"])
    ]

    assert mismatched_keys == []


def test_count_of_one_selects_singular():
    text = translate("en", "accounts.rate_limited", count=1)

    assert text == "Too many attempts. Try again in a minute."


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "", "en"),
        ("", "ja-JP,en;q=0.8", "ja"),
        ("", "fr-FR, ja;q=0.8, en;q=0.5", "ja"),
        ("?lang=en", "ja", "en"),
        ("?lang=fr", "ja", "ja"),
    ],
)
def test_page_language_follows_request(client, query, accept_language, expected_language):
    response = client.get(f"/account/sign-in{query}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}">' in response.text


def test_chosen_language_persists_on_next_page(client):
    client.get("/account/sign-in?lang=ja")

    assert "<h1>アカウントを作成</h1>" in client.get("/account/sign-up").text
