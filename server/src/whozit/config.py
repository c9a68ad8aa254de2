"""Settings from the environment. docs/configuration.md describes each variable."""

import ssl
from pathlib import Path
from typing import Literal

from pydantic import Field, FilePath, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from whozit.billing.schemas import Plan, PlanName

DEFAULT_PLANS = [
    Plan(product_id="app.whozit.monthly", plan=PlanName.MONTHLY, allowance=10, trial_allowance=3),
    Plan(product_id="app.whozit.yearly", plan=PlanName.YEARLY, allowance=150, trial_allowance=3),
]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    celery_broker_url: str | None = Field(None, repr=False)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


class JobSettings(DatabaseSettings):
    media_directory: Path
    worker_concurrency: PositiveInt = 1
    job_lease_sec: PositiveFloat = 30
    job_stall_timeout_sec: PositiveFloat = 120
    job_time_limit_sec: PositiveInt = 1800
    job_redelivery_sec: PositiveFloat = 60
    recovery_interval_sec: PositiveFloat = 5
    purge_interval_sec: PositiveFloat = 60


class ApiSettings(JobSettings):
    secret_key: SecretStr = Field(min_length=32)
    api_host: str = "127.0.0.1"
    api_port: PositiveInt = 8000
    api_process_count: PositiveInt = 2
    trusted_proxy_count: int = Field(0, ge=0)
    client_timeout_sec: PositiveFloat = 30
    max_sockets: PositiveInt = 32
    max_uploads: PositiveInt = 32
    max_previews: PositiveInt = 2
    codes_per_email_per_hour: PositiveInt = 6
    sign_in_requests_per_address_per_hour: PositiveInt = 120
    projects_per_user_per_hour: PositiveInt = 30
    previews_per_user_per_hour: PositiveInt = 300
    apple_app_redirect_uri: str = "whozit://auth/apple"
    plans: list[Plan] = DEFAULT_PLANS


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: PositiveInt = 587
    security: Literal["starttls", "tls"] = "starttls"
    username: str
    password: SecretStr
    sender: str
    ca_file: FilePath | None = None


class AppleSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APPLE_")

    services_id: str
    team_id: str
    key_id: str
    private_key_file: FilePath
    callback_url: str


class GoogleSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_", enable_decoding=False)

    client_ids: list[str] = Field(min_length=1)

    @field_validator("client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str) -> list[str]:
        return value.replace(",", " ").split()


class AppStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    bundle_id: str = "app.whozit"
    app_id: PositiveInt
    root_certificate_file: FilePath
    online_checks: bool = True

    @field_validator("root_certificate_file")
    @classmethod
    def check_certificate_format(cls, path: Path) -> Path:
        """With a file in another format, the server would start and then refuse every receipt."""
        try:
            ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT).load_verify_locations(cadata=path.read_bytes())
        except ssl.SSLError as error:
            raise ValueError("expected a DER-encoded certificate") from error
        return path
