"""The collaborators of the API. Entry points build them and hand them to `create_app`."""

from dataclasses import dataclass

from whozit.accounts.interfaces import AppleGrantClient, CodeSender, IdentityVerifier
from whozit.api.concurrency import ConcurrencyLimiter
from whozit.api.rate_limits import RateLimiter
from whozit.billing.receipts import ReceiptVerifier
from whozit.config import ApiSettings
from whozit.engine.tracking.interfaces import Selector
from whozit.jobs.context import JobContext

MAX_UPLOADS_PER_USER = 4


@dataclass(frozen=True)
class Adapters:
    """Everything outside this server that the API depends on, and the model."""

    code_sender: CodeSender
    apple_verifier: IdentityVerifier
    google_verifier: IdentityVerifier
    apple_grants: AppleGrantClient
    receipt_verifier: ReceiptVerifier
    selector: Selector


class Services(JobContext):
    """One instance per API process."""

    settings: ApiSettings

    def __init__(self, settings: ApiSettings, adapters: Adapters) -> None:
        super().__init__(settings)
        self.adapters = adapters
        self.rate_limiter = RateLimiter(settings.secret_key)
        self.upload_limiter = ConcurrencyLimiter(settings.max_uploads, MAX_UPLOADS_PER_USER)
        self.preview_limiter = ConcurrencyLimiter(settings.max_previews, settings.max_previews)
