"""Access to the collaborators and the client of the current request."""

from ipaddress import IPv6Address, IPv6Network, ip_address

from flask import Flask, current_app, request

from whozit.services import Services

EXTENSION_NAME = "whozit"


def attach_services(app: Flask, services: Services) -> None:
    app.extensions[EXTENSION_NAME] = services


def get_services() -> Services:
    services: Services = current_app.extensions[EXTENSION_NAME]
    return services


def get_client_address() -> str:
    """Return the client's IPv4 address or IPv6 /64, since one subscriber controls a whole /64."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))
    return str(address)
