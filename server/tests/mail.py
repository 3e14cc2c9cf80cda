"""Reads the mail outbox."""

from dev.server.stand_ins import find_links
from tests.pages import submit_form


def get_last_link(context):
    [link] = find_links(context.mail_sender.messages[-1].text)
    return link


def request_sign_up_link(client, context, email="new@example.com"):
    submit_form(client, "/account/sign-up", {"email": email})
    return get_last_link(context)


def request_reset_link(client, context, email):
    submit_form(client, "/account/forgot-password", {"email": email})
    return get_last_link(context)
