from apiflask import APIBlueprint, EmptySchema

from whozit.accounts.authentication import bearer_auth, get_caller
from whozit.api.context import get_services
from whozit.billing import entitlements, subscriptions
from whozit.billing.schemas import Entitlement, PlanList, ReceiptRequest, StoreNotification

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/plans")
@blueprint.auth_required(bearer_auth)
@blueprint.output(PlanList)
@blueprint.doc(operation_id="listPlans")
def list_plans() -> PlanList:
    """List the store products and their allowances. Prices come from the store."""
    return PlanList(plans=get_services().settings.plans)


@blueprint.post("/entitlements/verify")
@blueprint.auth_required(bearer_auth)
@blueprint.input(ReceiptRequest)
@blueprint.output(Entitlement)
@blueprint.doc(operation_id="verifyEntitlement")
def verify_entitlement(json_data: ReceiptRequest) -> Entitlement:
    """Record a purchase or a restore, and move its subscription to the caller.

    Errors: `receipt_invalid`, `service_unavailable`.
    """
    services = get_services()
    user_id = get_caller().user_id
    transaction = services.adapters.receipt_verifier.verify_receipt(json_data.receipt)
    with services.database.begin() as session:
        subscriptions.record_purchase(session, services.settings.plans, transaction, user_id)
        return entitlements.get_entitlement(session, user_id)


@blueprint.post("/store-notifications/apple")
@blueprint.input(StoreNotification)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="receiveAppleNotification")
def receive_apple_notification(json_data: StoreNotification) -> None:
    """Receive an App Store Server Notification, version 2.

    Errors: `receipt_invalid`, `service_unavailable`.
    """
    services = get_services()
    transaction = services.adapters.receipt_verifier.verify_notification(json_data.signed_payload)
    if transaction is not None:
        with services.database.begin() as session:
            subscriptions.record_transaction(session, services.settings.plans, transaction)
