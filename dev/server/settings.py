"""Development defaults for the server's settings."""

from ipaddress import ip_address

import ifaddr
from pydantic import EmailStr, SecretStr

from meguri.config import LogLevel, PublicUrl, Settings


class DevSettings(Settings):
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: PublicUrl = "http://localhost:8000"
    mail_from: EmailStr = "no-reply@example.com"
    log_level: LogLevel = "WARNING"


def get_reachable_host(bind_host: str) -> str:
    """Return `bind_host`, or this computer's LAN address if the server binds every interface."""
    if bind_host != "0.0.0.0":
        return bind_host
    addresses = (
        ip_address(address.ip)
        for adapter in ifaddr.get_adapters()
        for address in adapter.ips
        if isinstance(address.ip, str)
    )
    lan_addresses = (
        str(address)
        for address in addresses
        if address.is_private and not address.is_loopback and not address.is_link_local
    )
    return next(lan_addresses, "localhost")
