"""Sign-in codes by SMTP, always over TLS with a verified certificate."""

import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from jinja2 import Environment, PackageLoader, select_autoescape

from whozit.accounts.codes import CODE_LIFETIME
from whozit.api.errors import ApiError, ErrorCode
from whozit.config import SmtpSettings

logger = logging.getLogger(__name__)

TIMEOUT_SEC = 10
TEMPLATES = Environment(loader=PackageLoader("whozit.accounts"), autoescape=select_autoescape())


def compose_code_message(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["Subject"] = f"{code} is your Whozit code"
    message["From"] = sender
    message["To"] = recipient
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME.seconds // 60}
    message.set_content(TEMPLATES.get_template("code.txt").render(context))
    message.add_alternative(TEMPLATES.get_template("code.html").render(context), subtype="html")
    return message


class SmtpCodeSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    def send_code(self, email: str, code: str) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=self._tls_context)
                connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(compose_code_message(settings.sender, email, code))
        except OSError as error:
            # The exception's message can quote the recipient, so only its type is logged.
            logger.error("Email delivery failed", extra={"error_type": type(error).__name__})
            raise ApiError(ErrorCode.EMAIL_DELIVERY_FAILED, "The code was not sent") from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SEC, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SEC)
