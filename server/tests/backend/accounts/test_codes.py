from collections import Counter

import pytest

from tests.backend.support.api import create_client, get_error, read_printed_code, run_in_parallel

EMAIL = "ada@example.com"


@pytest.fixture
def request_code(client):
    return lambda email=EMAIL: client.post("/auth/code", json={"email": email})


@pytest.fixture
def verify_code(client):
    def post_code(code, **overrides):
        body = {"email": EMAIL, "code": code, "ageConfirmed": True, **overrides}
        return client.post("/auth/verify", json=body)

    return post_code


@pytest.fixture
def code(request_code, capsys):
    request_code().raise_for_status()
    return read_printed_code(capsys)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def pass_resend_interval(run_sql):
    return lambda: run_sql("UPDATE auth_codes SET sent_at = sent_at - interval '61 seconds'")


def test_first_sign_in_creates_the_user(client, code, verify_code):
    token = verify_code(code).json()["token"]

    user = client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()["user"]

    assert (user["email"], user["authProviders"]) == (EMAIL, ["email"])
    assert user["ageConfirmedAt"] == user["createdAt"]


def test_email_is_trimmed_and_lower_cased(code, verify_code):
    assert verify_code(code, email="  Ada@EXAMPLE.com ").json()["user"]["email"] == EMAIL


def test_code_is_stored_only_as_a_hash(code, run_sql):
    [(code_hash,)] = run_sql("SELECT code_hash FROM auth_codes")

    assert code_hash.startswith("pbkdf2:")
    assert code not in code_hash.split("$")


def test_code_works_once(code, verify_code):
    verify_code(code).raise_for_status()

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_does_not_work_for_another_email(code, verify_code):
    assert get_error(verify_code(code, email="eve@example.com")) == (400, "code_expired")


@pytest.mark.parametrize(("age", "expected_status"), [("9 minutes", 200), ("10 minutes", 400)])
def test_code_is_valid_for_ten_minutes(code, verify_code, run_sql, age, expected_status):
    run_sql(f"UPDATE auth_codes SET expires_at = expires_at - interval '{age}'")

    assert verify_code(code).status_code == expected_status


def test_wrong_code_reports_the_attempts_left(wrong_code, verify_code):
    response = verify_code(wrong_code)

    assert get_error(response) == (400, "code_invalid")
    assert response.json()["attemptsLeft"] == 4


def test_fifth_attempt_can_succeed(code, wrong_code, verify_code):
    for _ in range(4):
        verify_code(wrong_code)

    assert verify_code(code).status_code == 200


def test_fifth_failure_locks_the_code(code, wrong_code, verify_code):
    for _ in range(5):
        verify_code(wrong_code)

    assert get_error(verify_code(code)) == (400, "code_locked")


def test_parallel_guesses_get_five_attempts(wrong_code, verify_code, run_sql):
    responses = run_in_parallel(lambda _: verify_code(wrong_code), 20)

    assert Counter(response.json()["code"] for response in responses) == {
        "code_invalid": 4,
        "code_locked": 16,
    }
    assert run_sql("SELECT attempts FROM auth_codes") == [(5,)]


def test_resend_within_sixty_seconds_is_refused(code, request_code):
    response = request_code()

    assert get_error(response) == (429, "resend_too_soon")
    assert 0 < response.json()["retryAfterSec"] == int(response.headers["Retry-After"]) <= 60


def test_parallel_requests_send_one_code(request_code):
    responses = run_in_parallel(lambda _: request_code(), 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 7}


def test_resend_replaces_a_locked_code(
    wrong_code, verify_code, request_code, pass_resend_interval, capsys
):
    for _ in range(5):
        verify_code(wrong_code)
    pass_resend_interval()

    request_code()

    assert verify_code(read_printed_code(capsys)).status_code == 200


def test_codes_are_limited_per_email(settings, request_code, pass_resend_interval):
    for _ in range(settings.codes_per_email_per_hour):
        request_code().raise_for_status()
        pass_resend_interval()

    assert get_error(request_code()) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("second_address", "expected_status"), [("2001:db8::2", 429), ("2001:db8:1::1", 200)]
)
def test_sign_in_requests_are_limited_per_network(services, second_address, expected_status):
    limit = {"sign_in_requests_per_address_per_hour": 1}
    services.settings = services.settings.model_copy(update=limit)
    create_client(services, "2001:db8::1").post("/auth/code", json={"email": "a@example.com"})

    response = create_client(services, second_address).post("/auth/code", json={"email": EMAIL})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 200)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    services, proxy_count, expected_status
):
    changes = {"sign_in_requests_per_address_per_hour": 1, "trusted_proxy_count": proxy_count}
    services.settings = services.settings.model_copy(update=changes)
    client = create_client(services)
    client.post("/auth/code", json={"email": "a@example.com"})

    response = client.post(
        "/auth/code", json={"email": EMAIL}, headers={"X-Forwarded-For": "192.0.2.1"}
    )

    assert response.status_code == expected_status


def test_rate_limit_resets_after_its_window(code, request_code, pass_resend_interval, run_sql):
    pass_resend_interval()
    run_sql("UPDATE rate_limits SET request_count = 1000, expires_at = now() - interval '1 second'")

    assert request_code().status_code == 200


def test_no_account_is_created_without_the_age_confirmation(code, verify_code, run_sql):
    response = verify_code(code, ageConfirmed=False)

    assert get_error(response) == (403, "age_confirmation_required")
    assert run_sql("SELECT id FROM users") == []


@pytest.mark.parametrize("email", ["", "ada", "a@example.com\r\nBcc: b@example.com", "a\0@b.com"])
def test_invalid_email_is_refused(request_code, email):
    assert list(request_code(email).json()["fieldErrors"]) == ["email"]
