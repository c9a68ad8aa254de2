import httpx
import jwt
import pytest


@pytest.fixture
def delete_apple_account(client, providers):
    body = providers.build_request("apple") | {"authorizationCode": "code-1"}
    token = client.post("/auth/apple", json=body).json()["token"]
    return lambda: client.delete("/account", headers={"Authorization": f"Bearer {token}"})


def test_callback_redirects_to_the_app_with_apples_fields(client):
    form = {"state": "a&b=c\r\n", "code": "code-1", "id_token": "x.y.z"}

    response = client.post("/auth/apple/callback", data={**form, "user": '{"name": "Ada"}'})

    location = response.headers["Location"]
    assert (response.status_code, location.partition("?")[0]) == (303, "whozit://auth/apple")
    assert dict(httpx.URL(location).params) == form


def test_authorization_code_is_exchanged_with_a_signed_client_secret(
    providers, delete_apple_account
):
    form = providers.forms["/auth/token"]

    claims = jwt.decode(
        form["client_secret"],
        jwt.Key.load(providers.client_secret_key.key.public_key(), "ES256"),
        ["ES256"],
        audience="https://appleid.apple.com",
    )

    assert (form["code"], claims["iss"], claims["sub"]) == ("code-1", "TEAM", form["client_id"])


def test_account_deletion_revokes_the_grant(providers, delete_apple_account):
    delete_apple_account()

    assert providers.forms["/auth/revoke"]["token"] == "refresh-1"


def test_account_is_deleted_during_an_outage_at_apple(providers, delete_apple_account, run_sql):
    providers.is_down = True

    assert delete_apple_account().status_code == 204
    assert run_sql("SELECT id FROM users") == []
