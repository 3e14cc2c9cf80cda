"""Sends mail over SMTP."""

import asyncio
from dataclasses import dataclass
from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from meguri.config import Settings


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the message. The worker retries the task."""


class MailSender(Protocol):
    def send(self, message: MailMessage) -> None: ...


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.mail_server,
                MAIL_PORT=settings.mail_port,
                MAIL_STARTTLS=settings.mail_security == "starttls",
                MAIL_SSL_TLS=settings.mail_security == "tls",
                MAIL_USERNAME=settings.mail_username,
                MAIL_PASSWORD=settings.mail_password,
                USE_CREDENTIALS=bool(settings.mail_username),
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Meguri",
            )
        )

    def send(self, message: MailMessage) -> None:
        # Mail clients prefer the last alternative, so the HTML follows the plain text.
        schema = MessageSchema(
            recipients=[NameEmail("", message.recipient)],
            subject=message.subject,
            body=message.text,
            alternative_body=message.html,
            subtype=MessageType.plain,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        try:
            asyncio.run(self._client.send_message(schema))
        except (ConnectionErrors, SMTPException) as error:
            raise MailDeliveryError(str(error)) from error
