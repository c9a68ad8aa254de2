from datetime import datetime
from enum import StrEnum

from pydantic import ConfigDict, Field

from whozit.api.schemas import TOKEN_PATTERN, Schema


class PlanName(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"
    NONE = "none"


class EntitlementState(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"
    NONE = "none"


class Plan(Schema):
    product_id: str = Field(description="The store's product identifier.")
    plan: PlanName
    allowance: int = Field(ge=1, description="Videos per billing period.")
    trial_allowance: int = Field(ge=1, description="Videos during a free trial.")


class PlanList(Schema):
    plans: list[Plan]


class Entitlement(Schema):
    plan: PlanName
    state: EntitlementState
    period_start: datetime | None
    period_end: datetime | None
    grace_end: datetime | None = Field(description="Set in state `grace`.")
    will_renew: bool | None = Field(description="Null until the store has reported it.")
    allowance_total: int
    allowance_used: int
    allowance_remaining: int = Field(description="0 in states `expired` and `none`.")
    store_transaction_id: str | None


class ReceiptRequest(Schema):
    receipt: str = Field(
        max_length=32_768, pattern=TOKEN_PATTERN, description="A StoreKit 2 signed transaction."
    )


class StoreNotification(Schema):
    model_config = ConfigDict(extra="ignore")

    signed_payload: str = Field(max_length=65_536, pattern=TOKEN_PATTERN)
