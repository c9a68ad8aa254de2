"""Codes through a real SMTP server on loopback."""

import email.policy
import ssl
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from tests.backend.support.api import get_error
from tests.backend.support.certificates import issue_certificate
from tests.backend.support.processes import find_free_port
from whozit.accounts.mail import SmtpCodeSender
from whozit.config import SmtpSettings

EMAIL = "ada@example.com"


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


def check_password(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials.password == b"password", handled=False)


@pytest.fixture
def start_mail_server(services, tmp_path):
    """Start a server with the given security, and make the API send through it."""
    name = x509.SubjectAlternativeName([x509.DNSName("localhost")])
    credential = issue_certificate("localhost", is_authority=True, extensions=[name])
    pem_path = tmp_path / "server.pem"
    pem_path.write_bytes(credential.encode_certificate(Encoding.PEM) + credential.encode_key())
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(pem_path)
    controllers = []

    def start_controller(server_security, **overrides):
        options = {
            "starttls": {"tls_context": tls_context, "require_starttls": True},
            "tls": {"ssl_context": tls_context, "auth_require_tls": False},
            "none": {"auth_require_tls": False},
        }[server_security]
        inbox = Inbox()
        port = find_free_port()
        controllers.append(
            Controller(
                inbox, "127.0.0.1", port, ready_timeout=60, authenticator=check_password, **options
            )
        )
        controllers[-1].start()
        smtp = {
            "host": "localhost",
            "port": port,
            "username": "whozit",
            "password": "password",
            "sender": "Whozit <codes@example.com>",
            "ca_file": pem_path,
        }
        sender = SmtpCodeSender(SmtpSettings(**smtp | overrides))
        services.adapters = replace(services.adapters, code_sender=sender)
        return inbox

    yield start_controller
    for controller in controllers:
        controller.stop()


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_emailed_code_signs_in(client, start_mail_server, security):
    inbox = start_mail_server(security, security=security)
    client.post("/auth/code", json={"email": EMAIL})
    code = inbox.messages[0]["Subject"].split()[0]

    response = client.post(
        "/auth/verify", json={"email": EMAIL, "code": code, "ageConfirmed": True}
    )

    assert response.status_code == 200


def test_email_has_the_code_in_text_and_html(services, start_mail_server):
    inbox = start_mail_server("starttls")

    services.adapters.code_sender.send_code(EMAIL, "012345")

    [message] = inbox.messages
    assert message["To"] == EMAIL
    for subtype in ("plain", "html"):
        assert "012345" in message.get_body([subtype]).get_content()


@pytest.mark.parametrize(
    ("server_security", "overrides"),
    [("none", {}), ("starttls", {"ca_file": None}), ("starttls", {"password": "wrong"})],
    ids=["server without TLS", "untrusted certificate", "wrong password"],
)
def test_nothing_is_sent_over_a_failed_connection(
    client, start_mail_server, server_security, overrides
):
    inbox = start_mail_server(server_security, **overrides)

    response = client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "email_delivery_failed")
    assert inbox.messages == []


def test_failed_delivery_can_be_retried_at_once(client, start_mail_server):
    start_mail_server("none")
    client.post("/auth/code", json={"email": EMAIL})
    start_mail_server("starttls")

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 200
