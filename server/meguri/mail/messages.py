"""Composes the server's mail."""

from typing import Literal

from meguri.i18n import Language, translate
from meguri.mail.sender import MailMessage
from meguri.templating import render_template

MailKind = Literal["sign_up", "already_registered", "password_reset"]


def compose_message(recipient: str, kind: MailKind, language: Language, link: str) -> MailMessage:
    return MailMessage(
        recipient=recipient,
        subject=f"Meguri: {translate(language, f'mail.{kind}_subject')}",
        text=render_template("mail/message.txt", language, kind=kind, link=link),
        html=render_template("mail/message.html", language, kind=kind, link=link),
    )
