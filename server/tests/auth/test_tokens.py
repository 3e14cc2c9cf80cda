from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlalchemy import select

from meguri.auth.access_tokens import decode_access_token, encode_access_token
from meguri.auth.models import AuthorizationCode, RefreshToken
from meguri.tokens import hash_token
from tests.factories import age_tokens, create_account, create_tokens
from tests.sign_in import list_editions, redeem_code, refresh_tokens, request_code


def get_successor(client, refresh_token):
    return refresh_tokens(client, refresh_token).json()["refreshToken"]


def test_code_is_exchanged_for_working_tokens(client, account):
    body = redeem_code(client, request_code(client, account.email)).json()

    assert list_editions(client, body.pop("accessToken")).status_code == 200
    assert refresh_tokens(client, body.pop("refreshToken")).status_code == 200
    assert body == {
        "userId": account.id,
        "displayName": "Hiyori",
        "isPaidMember": True,
        "expiresIn": 900,
    }


def test_unpaid_account_gets_tokens_but_no_editions(client, context):
    account = create_account(context, is_paid_member=False)

    body = redeem_code(client, request_code(client, account.email)).json()

    response = list_editions(client, body["accessToken"])
    assert body["isPaidMember"] is False
    assert (response.status_code, response.json()["code"]) == (403, "membership_required")


def test_code_is_single_use_under_concurrent_requests(client, account):
    code = request_code(client, account.email)

    with ThreadPoolExecutor(8) as pool:
        responses = list(pool.map(lambda _: redeem_code(client, code), range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 7


def test_code_expires_after_60_seconds(client, context, account):
    code = request_code(client, account.email)
    age_tokens(context, AuthorizationCode, seconds=60)

    assert redeem_code(client, code).status_code == 401


def test_code_is_refused_with_wrong_verifier(client, account):
    code = request_code(client, account.email)

    assert redeem_code(client, code, "x" * 43).status_code == 401


def test_code_verifier_is_required(client, account):
    response = client.post("/auth/token", json={"code": request_code(client, account.email)})

    assert response.status_code == 422


def test_refresh_token_is_stored_only_as_hash(context, session, account):
    tokens = create_tokens(context, account)

    assert session.scalar(select(RefreshToken.token_hash)) == hash_token(tokens.refresh_token)


def test_refresh_can_be_repeated_after_lost_reply(client, context, account):
    first = create_tokens(context, account).refresh_token
    get_successor(client, first)

    successor = get_successor(client, first)

    assert successor != first
    assert refresh_tokens(client, successor).status_code == 200


def test_successor_from_delayed_reply_stays_valid(client, context, account):
    first = create_tokens(context, account).refresh_token
    delayed_successor = get_successor(client, first)
    get_successor(client, first)

    assert refresh_tokens(client, delayed_successor).status_code == 200


def test_using_successor_invalidates_predecessor_and_siblings(client, context, account):
    first = create_tokens(context, account).refresh_token
    sibling = get_successor(client, first)
    get_successor(client, get_successor(client, first))

    assert refresh_tokens(client, first).status_code == 401
    assert refresh_tokens(client, sibling).status_code == 401


def test_concurrent_refreshes_beyond_pool_size_all_succeed(client, context, account):
    refresh_token = create_tokens(context, account).refresh_token

    with ThreadPoolExecutor(100) as pool:
        responses = list(pool.map(lambda _: refresh_tokens(client, refresh_token), range(100)))

    assert {response.status_code for response in responses} == {200}


def test_refresh_rejects_expired_token(client, context, account):
    tokens = create_tokens(context, account)
    age_tokens(context, RefreshToken, days=365)

    assert refresh_tokens(client, tokens.refresh_token).status_code == 401


def test_revoke_invalidates_every_token_of_sign_in(client, context, account):
    tokens = create_tokens(context, account)
    successor = get_successor(client, tokens.refresh_token)

    response = client.post("/auth/revoke", json={"refreshToken": tokens.refresh_token})

    assert response.status_code == 204
    assert refresh_tokens(client, successor).status_code == 401
    assert list_editions(client, tokens.access_token).status_code == 401


def test_revoke_keeps_other_phone_signed_in(client, context, account):
    phone, other_phone = create_tokens(context, account), create_tokens(context, account)

    client.post("/auth/revoke", json={"refreshToken": phone.refresh_token})

    assert refresh_tokens(client, other_phone.refresh_token).status_code == 200


def test_revoke_accepts_unknown_token(client):
    assert client.post("/auth/revoke", json={"refreshToken": "unknown"}).status_code == 204


def test_missing_access_token_is_refused(client):
    response = client.get("/editions")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
    assert response.headers["www-authenticate"] == "Bearer"


def test_expired_access_token_is_refused(client, context, settings, account):
    claims = decode_access_token(settings, create_tokens(context, account).access_token)
    expired = encode_access_token(settings, claims.device_session_id, timedelta(seconds=-1))

    assert list_editions(client, expired).status_code == 401


def test_access_token_with_wrong_signature_is_refused(client, context, account):
    signed_part = create_tokens(context, account).access_token.rpartition(".")[0]

    assert list_editions(client, f"{signed_part}.{'A' * 43}").status_code == 401
