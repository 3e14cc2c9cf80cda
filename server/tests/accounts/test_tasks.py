import pytest

from meguri.accounts.models import MailToken, WebSession
from meguri.accounts.tasks import purge_expired_tokens
from meguri.auth.models import AuthorizationCode, DeviceSession, RefreshToken
from tests.factories import age_tokens, count_rows, create_tokens, sign_in_browser
from tests.mail import request_reset_link
from tests.sign_in import request_code

TOKEN_MODELS = [AuthorizationCode, MailToken, RefreshToken, WebSession]


@pytest.fixture(autouse=True)
def issue_one_token_of_each_kind(client, context, account):
    request_code(client, account.email)
    request_reset_link(client, context, account.email)
    create_tokens(context, account)
    sign_in_browser(client, context, account)


def test_purge_deletes_expired_tokens_and_their_device_sessions(context):
    for model in TOKEN_MODELS:
        age_tokens(context, model, days=365)

    purge_expired_tokens(context)

    assert [count_rows(context, model) for model in [*TOKEN_MODELS, DeviceSession]] == [0] * 5


def test_purge_keeps_valid_tokens(context):
    purge_expired_tokens(context)

    assert [count_rows(context, model) for model in [*TOKEN_MODELS, DeviceSession]] == [1] * 5
