import pytest

from tests.backend.support.api import read_printed_code


@pytest.fixture
def sign_in_with_code(client, capsys):
    def send_request(email):
        client.post("/auth/code", json={"email": email})
        body = {"email": email, "code": read_printed_code(capsys), "ageConfirmed": True}
        return client.post("/auth/verify", json=body).json()["user"]

    return send_request


@pytest.mark.parametrize(
    ("provider", "claims", "is_linked"),
    [
        ("google", {"email": "Ada@gmail.com", "email_verified": True}, True),
        ("google", {"email": "ada@example.com", "email_verified": True, "hd": "example.com"}, True),
        ("google", {"email": "ada@example.com", "email_verified": True}, False),
        ("google", {"email": "ada@gmail.com", "email_verified": False}, False),
        ("apple", {"email": "ada@icloud.com", "email_verified": "true"}, True),
        ("apple", {"email": "ada@icloud.com", "email_verified": "false"}, False),
        ("apple", {"email": "ada@gmail.com", "email_verified": True}, False),
    ],
)
def test_identity_links_only_by_an_authoritative_email(
    sign_in, sign_in_with_code, provider, claims, is_linked
):
    email_user = sign_in_with_code(claims["email"])

    provider_user = sign_in(provider, **claims).json()["user"]

    assert (provider_user["id"] == email_user["id"]) == is_linked


def test_unauthoritative_email_cannot_reserve_an_account(sign_in, sign_in_with_code):
    provider_user = sign_in("google", email="ada@example.com", email_verified=True).json()["user"]

    assert sign_in_with_code("ada@example.com")["id"] != provider_user["id"]


def test_linked_account_lists_both_providers(sign_in, sign_in_with_code):
    sign_in("google", email="ada@gmail.com", email_verified=True)

    assert sign_in_with_code("ada@gmail.com")["authProviders"] == ["email", "google"]


def test_subject_identifies_the_user_after_an_email_change(sign_in):
    first = sign_in("google", email="old@gmail.com", email_verified=True).json()["user"]

    second = sign_in("google", email="new@gmail.com", email_verified=True).json()["user"]

    assert first["id"] == second["id"]


def test_hidden_apple_email_is_the_account_email(sign_in):
    email = "x7k2@privaterelay.appleid.com"

    response = sign_in("apple", email=email, email_verified="true", is_private_email="true")

    assert response.json()["user"]["email"] == email


def test_account_without_an_email_works(sign_in):
    assert sign_in("apple").json()["user"]["email"] is None
