"""Signs transactions and notifications as the App Store does, with a generated chain."""

import base64
import time

import jwt
from cryptography import x509

from tests.backend.support.certificates import issue_certificate

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APP_ID = 1234


def create_marker(oid):
    return x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")


class AppStoreSigner:
    def __init__(self, leaf_oid=LEAF_OID):
        self.root = issue_certificate("Root", is_authority=True)
        intermediate = issue_certificate(
            "Intermediate",
            self.root,
            is_authority=True,
            extensions=[create_marker(INTERMEDIATE_OID)],
        )
        self._leaf = issue_certificate("Leaf", intermediate, extensions=[create_marker(leaf_oid)])
        self._chain = [
            base64.b64encode(credential.encode_certificate()).decode()
            for credential in (self._leaf, intermediate, self.root)
        ]
        self._start_time = time.time()
        self._signed_ms = self.get_timestamp(days=0)

    def get_timestamp(self, days):
        return int((self._start_time + days * 86400) * 1000)

    def sign_transaction(self, start_day=-1, end_day=29, **overrides):
        return self._sign_payload(
            {
                "bundleId": "app.whozit",
                "environment": "Production",
                "originalTransactionId": "1000",
                "transactionId": f"transaction{start_day}",
                "productId": "app.whozit.monthly",
                "purchaseDate": self.get_timestamp(start_day),
                "expiresDate": self.get_timestamp(end_day),
                **overrides,
            }
        )

    def sign_notification(self, notification_type, transaction=None, **renewal):
        data = {"bundleId": "app.whozit", "appAppleId": APP_ID, "environment": "Production"}
        if transaction:
            data["signedTransactionInfo"] = transaction
            data["signedRenewalInfo"] = self._sign_payload(
                {"environment": "Production", "autoRenewStatus": 1, **renewal}
            )
        return self._sign_payload(
            {"notificationType": notification_type, "version": "2.0", "data": data}
        )

    def _sign_payload(self, payload):
        """Each signature is dated later than the one before."""
        self._signed_ms += 1
        payload = {"signedDate": self._signed_ms, **payload}
        return jwt.encode(
            payload, jwt.Key.load(self._leaf.key, "ES256"), "ES256", {"x5c": self._chain}
        )
