"""Limits on password guesses and mail, counted alike for registered and unknown addresses."""

import math
import time

from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute
from limits.strategies import RateLimiter

from meguri.errors import RateLimitedError
from meguri.tokens import hash_token

SIGN_IN_PER_EMAIL = RateLimitItemPerMinute(10, 15, namespace="sign-in-email")
# The limits per IP address are generous, because a mobile carrier puts many users behind one.
SIGN_IN_FAILURES_PER_IP = RateLimitItemPerMinute(100, 15, namespace="sign-in-ip")
MAIL_PER_EMAIL = RateLimitItemPerHour(5, namespace="mail-email")
MAIL_PER_IP = RateLimitItemPerHour(50, namespace="mail-ip")


def count_sign_in_attempt(limiter: RateLimiter, email: str, ip_address: str) -> None:
    """Count before the password is checked, so that parallel guesses cannot exceed the limit."""
    if not limiter.test(SIGN_IN_FAILURES_PER_IP, ip_address):
        raise _create_error(limiter, SIGN_IN_FAILURES_PER_IP, ip_address)
    _count_request(limiter, SIGN_IN_PER_EMAIL, hash_token(email))


def count_sign_in_failure(limiter: RateLimiter, ip_address: str) -> None:
    limiter.hit(SIGN_IN_FAILURES_PER_IP, ip_address)


def clear_sign_in_attempts(limiter: RateLimiter, email: str) -> None:
    limiter.clear(SIGN_IN_PER_EMAIL, hash_token(email))


def count_mail_request(limiter: RateLimiter, email: str, ip_address: str) -> None:
    _count_request(limiter, MAIL_PER_IP, ip_address)
    _count_request(limiter, MAIL_PER_EMAIL, hash_token(email))


def _count_request(limiter: RateLimiter, limit: RateLimitItem, key: str) -> None:
    if not limiter.hit(limit, key):
        raise _create_error(limiter, limit, key)


def _create_error(limiter: RateLimiter, limit: RateLimitItem, key: str) -> RateLimitedError:
    reset_time = limiter.get_window_stats(limit, key).reset_time
    return RateLimitedError(max(1, math.ceil(reset_time - time.time())))
