"""A signed-in user of the HTTP API, for tests and benchmarks."""

import time
from pathlib import Path
from typing import Any
from uuid import uuid4

import httpx

Json = dict[str, Any]

CONSENT = {"accepted": True, "statementVersion": 1}
CHUNK_BYTES = 8 * 1024 * 1024


def build_project_request(**overrides: Any) -> Json:
    return {
        "id": str(uuid4()),
        "sourceSizeBytes": 1000,
        "sourceDurationSec": 30,
        "trimStartSec": 0,
        "trimEndSec": 10,
        "targetFrameSec": 0,
        "targetX": 0.5,
        "targetY": 0.5,
        "mode": "masked",
        "shape": "square",
        "consent": CONSENT,
        **overrides,
    }


class ApiUser:
    """Signs in through the dev identity stand-in. Methods that return JSON raise on an error."""

    def __init__(self, http_client: httpx.Client, email: str | None = None) -> None:
        self._http_client = http_client
        self.email = email or f"{uuid4().hex}@example.com"
        self.subscription_id = uuid4().hex
        self.purchase_time = time.time()
        body = {"identityToken": f"dev:{self.email}", "nonce": uuid4().hex, "ageConfirmed": True}
        account = http_client.post("/auth/google", json=body).raise_for_status().json()
        self.id: str = account["user"]["id"]
        self.token: str = account["token"]

    def send_request(
        self, method: str, path: str, headers: dict[str, str] | None = None, **options: Any
    ) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self._http_client.request(method, path, headers=headers, **options)

    def fetch_json(self, method: str, path: str, **options: Any) -> Json:
        body: Json = self.send_request(method, path, **options).raise_for_status().json()
        return body

    def verify_purchase(self, state: str = "active", plan: str = "monthly") -> Json:
        purchase_ms = int(self.purchase_time * 1000)
        receipt = f"dev:{self.subscription_id}:app.whozit.{plan}:{state}:{purchase_ms}"
        return self.fetch_json("POST", "/entitlements/verify", json={"receipt": receipt})

    def get_entitlement(self) -> Json:
        entitlement: Json = self.fetch_json("GET", "/account")["entitlement"]
        return entitlement

    def get_project(self, project_id: str) -> Json:
        return self.fetch_json("GET", f"/projects/{project_id}")

    def create_project(self, **overrides: Any) -> str:
        project = self.fetch_json("POST", "/projects", json=build_project_request(**overrides))
        return str(project["id"])

    def send_chunk(self, project_id: str, chunk: bytes, offset: int, total: int) -> httpx.Response:
        headers = {"Content-Range": f"bytes {offset}-{offset + len(chunk) - 1}/{total}"}
        return self.send_request("PUT", f"/projects/{project_id}/source", headers, content=chunk)

    def submit_video(self, path: Path, **overrides: Any) -> str:
        """Create a project, upload `path` in chunks, and return the id of the queued project."""
        total = path.stat().st_size
        project_id = self.create_project(sourceSizeBytes=total, **overrides)
        with path.open("rb") as file:
            for offset in range(0, total, CHUNK_BYTES):
                self.send_chunk(
                    project_id, file.read(CHUNK_BYTES), offset, total
                ).raise_for_status()
        return project_id
