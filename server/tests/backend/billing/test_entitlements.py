import pytest

from dev.api_client import ApiUser, build_project_request
from tests.backend.support.api import get_error, run_in_parallel


def post_project(user):
    return user.send_request("POST", "/projects", json=build_project_request())


def restore_purchase(client, owner, email=None):
    other = ApiUser(client, email)
    other.subscription_id, other.purchase_time = owner.subscription_id, owner.purchase_time
    other.verify_purchase()
    return other


def test_acceptance_check_1_empty_list(user):
    entitlement = user.get_entitlement()

    assert user.fetch_json("GET", "/projects") == {"projects": []}
    assert (entitlement["state"], entitlement["allowanceRemaining"]) == ("none", 0)


def test_acceptance_check_2_paywall_gate(user, list_media):
    assert get_error(post_project(user)) == (402, "subscription_required")
    assert list_media() == []


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [("trial", 201), ("active", 201), ("grace", 201), ("expired", 402)],
)
def test_state_decides_whether_a_project_can_be_created(user, state, expected_status):
    assert user.verify_purchase(state)["state"] == state
    assert post_project(user).status_code == expected_status


@pytest.mark.parametrize(("state", "field"), [("active", "allowance"), ("trial", "trialAllowance")])
@pytest.mark.parametrize("plan_name", ["monthly", "yearly"])
def test_purchase_grants_the_listed_allowance(user, plan_name, state, field):
    plans = {plan["plan"]: plan for plan in user.fetch_json("GET", "/plans")["plans"]}

    assert user.verify_purchase(state, plan_name)["allowanceTotal"] == plans[plan_name][field]


def test_last_video_exhausts_the_allowance(subscriber, finish_project, run_sql):
    run_sql("UPDATE billing_periods SET allowance_used = allowance_total - 1")

    finish_project()

    assert get_error(post_project(subscriber)) == (402, "allowance_exhausted")


def test_state_expires_without_any_message_from_the_store(subscriber, run_sql):
    run_sql("UPDATE billing_periods SET ends_at = starts_at")

    entitlement = subscriber.get_entitlement()

    assert (entitlement["state"], entitlement["allowanceRemaining"]) == ("expired", 0)


def test_allowance_resets_in_a_new_period(subscriber, finish_project):
    finish_project()
    subscriber.purchase_time += 1

    assert subscriber.verify_purchase()["allowanceUsed"] == 0


def test_grace_continues_the_old_period(subscriber, finish_project):
    finish_project()

    assert subscriber.verify_purchase("grace")["allowanceUsed"] == 1


def test_replayed_receipt_does_not_refill_the_allowance(subscriber, finish_project):
    finish_project()

    assert subscriber.verify_purchase()["allowanceUsed"] == 1


def test_new_account_does_not_refill_the_allowance(client, subscriber, finish_project):
    finish_project()
    subscriber.send_request("DELETE", "/account")

    new_account = restore_purchase(client, subscriber, subscriber.email)

    assert new_account.get_entitlement()["allowanceUsed"] == 1


def test_project_is_charged_to_the_period_of_its_creation(
    subscriber, submit_project, run_job, run_sql
):
    project_id = submit_project()
    subscriber.purchase_time += 1
    subscriber.verify_purchase()

    run_job(project_id)

    assert run_sql("SELECT allowance_used FROM billing_periods ORDER BY starts_at") == [(1,), (0,)]


def test_restore_moves_the_subscription(client, subscriber):
    other = restore_purchase(client, subscriber)

    assert [user.get_entitlement()["state"] for user in (subscriber, other)] == ["none", "active"]


def test_subscription_has_one_project_in_progress_across_accounts(client, subscriber):
    subscriber.create_project()

    response = post_project(restore_purchase(client, subscriber))

    assert get_error(response) == (409, "project_in_progress")
    assert "projectId" not in response.json()


def test_active_subscription_outranks_a_later_expired_one(subscriber):
    subscriber.subscription_id = "second"
    subscriber.purchase_time += 1

    assert subscriber.verify_purchase("expired")["state"] == "active"


def test_parallel_receipts_open_one_period(user, run_sql):
    run_in_parallel(lambda _: user.verify_purchase(), 6)

    assert run_sql("SELECT count(*) FROM billing_periods") == [(1,)]
