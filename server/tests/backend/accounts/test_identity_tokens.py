import time

import jwt
import pytest

from tests.backend.support.api import get_error, run_in_parallel
from whozit.api.errors import ApiError

INVALID = (400, "identity_token_invalid")

pytestmark = pytest.mark.parametrize("provider", ["apple", "google"])


def test_valid_token_signs_in(sign_in, provider):
    assert sign_in(provider).json()["user"]["authProviders"] == [provider]


def test_parallel_first_sign_ins_create_one_user(sign_in, provider):
    responses = run_in_parallel(lambda _: sign_in(provider), 6)

    assert len({response.json()["user"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another.app"},
        {"aud": ["another.app"]},
        {"aud": None},
        {"iss": "https://issuer.example.com"},
        {"exp": int(time.time()) - 120},
        {"exp": None},
        {"sub": None},
        {"nonce": "another-nonce"},
        {"nonce": ""},
        {"nonce": None},
    ],
    ids=lambda claims: next(iter(claims)),
)
def test_token_with_a_wrong_claim_is_refused(sign_in, provider, claims):
    assert get_error(sign_in(provider, **claims)) == INVALID


def test_empty_nonce_is_refused_by_the_route(client, providers, provider):
    body = providers.build_request(provider, nonce="") | {"nonce": ""}

    assert get_error(client.post(f"/auth/{provider}", json=body)) == (422, "validation_failed")


def test_empty_nonce_is_refused_by_the_verifier(services, providers, provider):
    token = providers.build_request(provider, nonce=None)["identityToken"]

    with pytest.raises(ApiError):
        getattr(services.adapters, f"{provider}_verifier").verify_token(token, "")


def test_replayed_token_is_refused(client, providers, provider):
    body = providers.build_request(provider)
    client.post(f"/auth/{provider}", json=body).raise_for_status()

    assert get_error(client.post(f"/auth/{provider}", json=body)) == INVALID


def test_token_signed_with_another_key_is_refused(sign_in, provider):
    assert get_error(sign_in(provider, "first", "second")) == INVALID


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
def test_other_algorithms_are_refused(client, providers, provider, algorithm, key):
    body = providers.build_request(provider)
    claims = jwt.decode(body["identityToken"], options={"verify_signature": False})
    body["identityToken"] = jwt.encode(claims, key, algorithm, {"kid": "first"})

    assert get_error(client.post(f"/auth/{provider}", json=body)) == INVALID


@pytest.mark.parametrize("token", ["dev:ada@example.com", "a.b.c", "W10.W10.W10", "MQ.MQ.MQ", ".."])
def test_dev_and_malformed_tokens_are_refused(client, providers, provider, token):
    body = providers.build_request(provider) | {"identityToken": token}

    assert get_error(client.post(f"/auth/{provider}", json=body)) == INVALID


def test_age_confirmation_is_required(client, providers, provider):
    body = providers.build_request(provider) | {"ageConfirmed": False}

    assert get_error(client.post(f"/auth/{provider}", json=body)) == (
        403,
        "age_confirmation_required",
    )


def test_rotated_key_is_fetched(sign_in, providers, provider):
    sign_in(provider)
    providers.published_key_ids = ["second"]
    providers.clock_sec = 30

    assert sign_in(provider, "second").status_code == 200


def test_withdrawn_key_is_refused_after_max_age(sign_in, providers, provider):
    sign_in(provider)
    providers.published_key_ids = ["second"]
    providers.clock_sec = 601

    assert get_error(sign_in(provider, "first")) == INVALID


def test_unknown_key_ids_do_not_cause_a_request_each(sign_in, providers, provider):
    for _ in range(3):
        sign_in(provider, "second")

    assert providers.key_request_count == 1


def test_cached_keys_outlast_a_provider_outage(sign_in, providers, provider):
    sign_in(provider)
    providers.is_down = True
    providers.clock_sec = 601

    assert sign_in(provider).status_code == 200


def test_provider_outage_without_cached_keys_is_retryable(sign_in, providers, provider):
    providers.is_down = True

    assert get_error(sign_in(provider)) == (503, "service_unavailable")
