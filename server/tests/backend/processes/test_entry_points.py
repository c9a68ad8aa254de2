"""The `whozit` command and the dev server, as an operator runs them."""

import os
import ssl
import subprocess
import sys
from pathlib import Path

import psutil
import pytest
from click.testing import CliRunner

from dev.api_client import ApiUser
from dev.clips import write_clip
from dev.stand_ins import CircleSelector
from tests.backend.support.api import WAIT_TIMEOUT_SEC, get_error, wait_for_status, wait_until
from tests.backend.support.certificates import issue_certificate
from tests.backend.support.processes import create_http_client, find_free_port, wait_until_healthy
from whozit import config
from whozit.cli import main
from whozit.production import create_production_app

SERVER_DIRECTORY = Path(__file__).parents[3]


@pytest.fixture
def production_environment(monkeypatch, database_url, tmp_path):
    credential = issue_certificate("Root", is_authority=True)
    (tmp_path / "root.cer").write_bytes(credential.encode_certificate())
    (tmp_path / "apple.p8").write_bytes(credential.encode_key())
    variables = {
        "DATABASE_URL": database_url,
        "MEDIA_DIRECTORY": tmp_path / "media",
        "MODEL_DIRECTORY": tmp_path / "no-model",
        "SECRET_KEY": "s" * 32,
        "SMTP_HOST": "localhost",
        "SMTP_USERNAME": "whozit",
        "SMTP_PASSWORD": "password",
        "SMTP_SENDER": "codes@example.com",
        "APPLE_SERVICES_ID": "app.whozit.signin",
        "APPLE_TEAM_ID": "TEAM",
        "APPLE_KEY_ID": "KEY",
        "APPLE_PRIVATE_KEY_FILE": tmp_path / "apple.p8",
        "APPLE_CALLBACK_URL": "https://api.example.com/auth/apple/callback",
        "GOOGLE_CLIENT_IDS": "ios-client, android-client",
        "APP_STORE_APP_ID": 1234,
        "APP_STORE_ROOT_CERTIFICATE_FILE": tmp_path / "root.cer",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, str(value))


def test_serve_names_all_missing_variables_at_once(production_environment):
    names = ["SECRET_KEY", "SMTP_PASSWORD", "APPLE_KEY_ID", "GOOGLE_CLIENT_IDS", "APP_STORE_APP_ID"]

    result = CliRunner().invoke(main, ["serve"], env=dict.fromkeys(names))

    assert result.exit_code == 1
    assert result.stderr.splitlines()[1:] == [f"  {name}: Field required" for name in names]


def test_serve_names_plans_that_are_not_json(production_environment):
    result = CliRunner().invoke(main, ["serve"], env={"PLANS": "monthly"})

    assert (result.exit_code, '"plans"' in result.stderr) == (1, True)


def test_serve_refuses_a_root_certificate_in_pem_format(production_environment, tmp_path):
    path = tmp_path / "root.cer"
    path.write_text(ssl.DER_cert_to_PEM_cert(path.read_bytes()))

    result = CliRunner().invoke(main, ["serve"])

    assert (result.exit_code, "APP_STORE_ROOT_CERTIFICATE_FILE" in result.stderr) == (1, True)


def test_short_secret_key_is_refused_without_printing_it(production_environment):
    result = CliRunner().invoke(main, ["serve"], env={"SECRET_KEY": "hunter2"})

    assert "SECRET_KEY" in result.stderr
    assert "hunter2" not in result.output


@pytest.mark.parametrize("command", ["serve", "worker"])
def test_command_refuses_to_start_without_the_model(production_environment, command):
    result = CliRunner().invoke(main, [command])

    assert (result.exit_code, "whozit prepare-model" in result.stderr) == (1, True)


def test_production_app_refuses_dev_identities_and_receipts(production_environment):
    app = create_production_app(
        config.ApiSettings(),
        config.SmtpSettings(),
        config.AppleSettings(),
        config.GoogleSettings(),
        config.AppStoreSettings(),
        CircleSelector,
    )
    client = app.test_client()
    identity = {"identityToken": "dev:ada@example.com", "nonce": "n" * 16, "ageConfirmed": True}
    notification = {"signedPayload": "dev:a:app.whozit.monthly:active:1"}

    assert client.post("/auth/google", json=identity).json["code"] == "identity_token_invalid"
    assert (
        client.post("/store-notifications/apple", json=notification).json["code"]
        == "receipt_invalid"
    )


def run_python(*arguments, **environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SEC,
    )


@pytest.mark.parametrize(
    ("command", "forbidden_modules"),
    [("render", {"flask", "sqlalchemy", "celery"}), ("serve", {"dev", "tests"})],
)
def test_command_imports_only_what_it_needs(command, forbidden_modules):
    script = f"from whozit.cli import main; main.get_command(None, '{command}')"

    modules = set(run_python("-c", f"import sys; {script}; print(*sys.modules)").stdout.split())

    assert "whozit.cli" in modules
    assert modules & forbidden_modules == set()


def test_onnx_runtime_telemetry_is_off():
    script = "import os, whozit; print(os.environ['ORT_DISABLE_TELEMETRY'])"

    assert run_python("-c", script, ORT_DISABLE_TELEMETRY="0").stdout == "1\n"


def test_dev_server_reports_an_unreachable_database_in_one_line(tmp_path):
    options = ["--host=127.0.0.1", f"--port={find_free_port()}", f"--data-directory={tmp_path}"]
    url = f"postgresql://ada:hunter2@127.0.0.1:{find_free_port()}/whozit"

    [line] = run_python("-m", "dev", *options, DATABASE_URL=url).stderr.splitlines()

    assert "DATABASE_URL" in line
    assert "hunter2" not in line


def test_dev_server_without_a_checkpoint_announces_the_weight_free_tracker(database_url, tmp_path):
    options = ["--host=127.0.0.1", f"--port={find_free_port()}", f"--data-directory={tmp_path}"]
    environment = {
        "DATABASE_URL": database_url,
        "MODEL_DIRECTORY": str(tmp_path / "model"),
        "MODEL_CHECKPOINT_PATH": str(tmp_path / "missing.pt"),
    }

    with subprocess.Popen(
        [sys.executable, "-m", "dev", *options],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.PIPE,
        text=True,
    ) as process:
        first_line = process.stdout.readline()
        process.terminate()
        _, notice = process.communicate(timeout=WAIT_TIMEOUT_SEC)

    assert "engine: weight-free" in first_line
    assert "MODEL IS UNAVAILABLE" in notice


@pytest.fixture(scope="module")
def dev_client(empty_database_url, tmp_path_factory):
    port = find_free_port()
    options = {
        "host": "127.0.0.1",
        "port": port,
        "engine": "stand-in",
        "database-url": empty_database_url,
        "data-directory": tmp_path_factory.mktemp("data"),
    }
    arguments = [f"--{name}={value}" for name, value in options.items()]
    process = psutil.Popen([sys.executable, "-m", "dev", *arguments], cwd=SERVER_DIRECTORY)
    client = create_http_client(port)
    try:
        wait_until_healthy(client)
        yield client
    finally:
        children = process.children(recursive=True)
        process.terminate()
        process.terminate()  # As when both a process manager and uv forward the signal.
        process.wait()
    wait_until(lambda: not any(map(is_alive, children)))


def is_alive(process):
    try:
        return process.status() != psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return False


@pytest.fixture
def run_dev_job(dev_client, tmp_path):
    def run_with_outcome(outcome):
        user = ApiUser(dev_client)
        user.verify_purchase()
        dev_client.put("/dev/outcome", json={"email": user.email, "outcome": outcome})
        project_id = user.submit_video(write_clip(tmp_path / "clip.mp4", 1, size=(160, 90)))
        return user, wait_for_status(user, project_id, "ready", "failed")

    return run_with_outcome


def test_dev_processor_copies_the_source(run_dev_job, tmp_path):
    user, project = run_dev_job("copy")

    download = user.send_request("GET", f"/projects/{project['id']}/result")

    assert download.content == (tmp_path / "clip.mp4").read_bytes()


def test_dev_processor_returns_the_chosen_failure_code(run_dev_job):
    _, project = run_dev_job("lost_track")

    assert project["failureCode"] == "lost_track"


def test_dev_control_expires_a_result(dev_client, run_dev_job):
    user, project = run_dev_job("copy")

    dev_client.post(f"/dev/projects/{project['id']}/backdate", json={"days": 31})

    response = user.send_request("GET", f"/projects/{project['id']}/result")
    assert get_error(response) == (410, "result_expired")
