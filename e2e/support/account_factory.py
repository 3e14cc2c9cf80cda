"""Creates one account for each JSON line on stdin, and prints its access token.

One long-lived process spares each test the start of an interpreter.
"""

import json
import sys

from dev.server.settings import DevSettings
from dev.server.stand_ins import create_stand_in_context
from meguri.accounts.service import create_account
from meguri.auth.service import start_device_session
from meguri.config import load_settings


def main() -> None:
    context = create_stand_in_context(load_settings(DevSettings))
    for line in sys.stdin:
        request = json.loads(line)
        with context.create_session() as session:
            account = create_account(
                session,
                request["email"],
                request["displayName"],
                request["password"],
                is_paid_member=request["isPaidMember"],
            )
            tokens = start_device_session(session, context.settings, account)
        print(tokens.access_token, flush=True)


if __name__ == "__main__":
    main()
