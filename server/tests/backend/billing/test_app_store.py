"""The production verifier, on a generated certificate chain."""

from dataclasses import replace
from datetime import datetime

import pytest

from tests.backend.support.api import get_error
from tests.backend.support.app_store import APP_ID, AppStoreSigner
from whozit.billing.app_store import AppStoreVerifier
from whozit.config import AppStoreSettings

INVALID = (400, "receipt_invalid")


@pytest.fixture
def trust_signer(services, tmp_path):
    def install_verifier(signer):
        root_path = tmp_path / "root.cer"
        root_path.write_bytes(signer.root.encode_certificate())
        store = AppStoreSettings(
            app_id=APP_ID, root_certificate_file=root_path, online_checks=False
        )
        services.adapters = replace(services.adapters, receipt_verifier=AppStoreVerifier(store))
        return signer

    return install_verifier


@pytest.fixture
def store(trust_signer):
    return trust_signer(AppStoreSigner())


@pytest.fixture
def send_receipt(user, store):
    return lambda receipt: user.send_request(
        "POST", "/entitlements/verify", json={"receipt": receipt}
    )


@pytest.fixture
def send_notification(client):
    return lambda payload: client.post(
        "/store-notifications/apple", json={"signedPayload": payload}
    )


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_signed_transaction_opens_a_period(store, send_receipt, environment):
    entitlement = send_receipt(store.sign_transaction(environment=environment)).json()

    assert (entitlement["plan"], entitlement["state"]) == ("monthly", "active")
    assert entitlement["allowanceRemaining"] == 10


@pytest.mark.parametrize(
    ("renewal_date", "expected_used_count"), [("2024-01-15T12:05Z", 10), ("2024-02-01T00:05Z", 0)]
)
def test_sandbox_renewal_refills_the_allowance_only_in_a_new_month(
    store, send_receipt, run_sql, renewal_date, expected_used_count
):
    def sign_sandbox_purchase(date):
        milliseconds = int(datetime.fromisoformat(date).timestamp() * 1000)
        return store.sign_transaction(environment="Sandbox", purchaseDate=milliseconds)

    send_receipt(sign_sandbox_purchase("2024-01-15T12:00Z"))
    run_sql("UPDATE billing_periods SET allowance_used = 10")

    entitlement = send_receipt(sign_sandbox_purchase(renewal_date)).json()

    assert (entitlement["state"], entitlement["allowanceUsed"]) == ("active", expected_used_count)


def test_free_trial_offer_is_a_trial(store, send_receipt):
    receipt = store.sign_transaction(offerType=1, offerDiscountType="FREE_TRIAL")

    assert send_receipt(receipt).json()["state"] == "trial"


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "another.app"},
        {"productId": "another.product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
    ],
    ids=str,
)
def test_foreign_transaction_is_refused(store, send_receipt, fields):
    assert get_error(send_receipt(store.sign_transaction(**fields))) == INVALID


def test_chain_with_another_root_is_refused(send_receipt):
    assert get_error(send_receipt(AppStoreSigner().sign_transaction())) == INVALID


def test_leaf_without_the_receipt_signing_marker_is_refused(send_receipt, trust_signer):
    signer = trust_signer(AppStoreSigner(leaf_oid="1.2.3.4"))

    assert get_error(send_receipt(signer.sign_transaction())) == INVALID


def test_altered_payload_is_refused(store, send_receipt):
    header, _, signature = store.sign_transaction().split(".")
    payload = store.sign_transaction(end_day=300).split(".")[1]

    assert get_error(send_receipt(f"{header}.{payload}.{signature}")) == INVALID


def test_dev_receipt_is_refused(store, send_receipt):
    receipt = f"dev:a:app.whozit.monthly:active:{store.get_timestamp(days=0)}"

    assert get_error(send_receipt(receipt)) == INVALID


def test_renewal_notification_opens_the_next_period(
    user, store, send_receipt, send_notification, run_sql
):
    send_receipt(store.sign_transaction(-31, -1))
    run_sql("UPDATE billing_periods SET allowance_used = 10")

    send_notification(store.sign_notification("DID_RENEW", store.sign_transaction(-1, 29)))

    assert user.get_entitlement()["allowanceRemaining"] == 10


def test_early_renewal_waits_for_the_period_boundary(
    user, store, send_receipt, send_notification, run_sql
):
    send_receipt(store.sign_transaction(-29, 1))
    run_sql("UPDATE billing_periods SET allowance_used = 10")

    send_notification(store.sign_notification("DID_RENEW", store.sign_transaction(1, 31)))

    assert user.get_entitlement()["allowanceRemaining"] == 0


def test_old_receipt_does_not_replace_the_current_period(store, send_receipt):
    send_receipt(store.sign_transaction(-1, 29))

    assert send_receipt(store.sign_transaction(-31, -1)).json()["state"] == "active"


@pytest.mark.parametrize(("grace_end_day", "expected_state"), [(15, "grace"), (-0.5, "expired")])
def test_grace_lasts_until_its_end_although_the_app_resends_its_receipt(
    store, send_receipt, send_notification, grace_end_day, expected_state
):
    notification = store.sign_notification(
        "DID_FAIL_TO_RENEW",
        store.sign_transaction(-31, -1),
        gracePeriodExpiresDate=store.get_timestamp(grace_end_day),
    )
    send_notification(notification).raise_for_status()

    assert send_receipt(store.sign_transaction(-31, -1)).json()["state"] == expected_state


def test_refund_outlasts_a_receipt_that_was_signed_before_it(
    store, send_receipt, send_notification
):
    receipt = store.sign_transaction()
    send_receipt(receipt)
    refunded = store.sign_transaction(revocationDate=store.get_timestamp(days=0))

    send_notification(store.sign_notification("REFUND", refunded))

    assert send_receipt(receipt).json()["state"] == "expired"


def test_late_notification_does_not_overwrite_a_newer_one(
    user, store, send_receipt, send_notification
):
    receipt = store.sign_transaction()
    send_receipt(receipt)
    older = store.sign_notification("SUBSCRIBED", receipt, autoRenewStatus=1)
    newer = store.sign_notification("DID_CHANGE_RENEWAL_STATUS", receipt, autoRenewStatus=0)

    send_notification(newer)
    send_notification(older)

    assert user.get_entitlement()["willRenew"] is False


def test_upgrade_switches_the_plan(store, send_receipt):
    send_receipt(store.sign_transaction(-10, 20))

    upgrade = store.sign_transaction(0, 365, productId="app.whozit.yearly")

    assert send_receipt(upgrade).json()["plan"] == "yearly"


def test_forged_notification_is_refused(store, send_notification):
    notification = AppStoreSigner().sign_notification("DID_RENEW", store.sign_transaction())

    assert get_error(send_notification(notification)) == INVALID


def test_notification_without_a_transaction_is_acknowledged(store, send_notification):
    assert send_notification(store.sign_notification("TEST")).status_code == 204
