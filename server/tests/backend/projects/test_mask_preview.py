import base64
import io
from dataclasses import replace
from types import SimpleNamespace

import numpy as np
import pytest
from PIL import Image

from dev.api_client import CONSENT
from tests.backend.support.api import get_error
from tests.backend.support.processors import limit_file_size, write_result
from whozit.engine.outline import Outline
from whozit.engine.tracking.interfaces import Candidate, Extent


def encode_image(image, image_format="JPEG"):
    content = io.BytesIO()
    image.save(content, image_format)
    return base64.b64encode(content.getvalue()).decode()


FRAME = encode_image(Image.new("RGB", (320, 180), "red"))


def request_preview(user, **overrides):
    body = {"imageBase64": FRAME, "targetX": 0.3, "targetY": 0.6, "consent": CONSENT, **overrides}
    return user.send_request("POST", "/mask-preview", json=body)


@pytest.fixture
def set_selector(services):
    def install_function(list_candidates):
        selector = SimpleNamespace(list_candidates=list_candidates)
        services.adapters = replace(services.adapters, selector=selector)

    return install_function


def test_preview_returns_the_candidates_at_the_tap(subscriber):
    candidates = request_preview(subscriber).json()["candidates"]

    assert [candidate["extent"] for candidate in candidates] == ["whole", "part"]
    assert np.mean(candidates[0]["outline"][0], axis=0) == pytest.approx([0.3, 0.6], abs=0.001)


def test_selector_receives_rgb_pixels(subscriber, set_selector):
    images = []
    set_selector(lambda image, x, y: images.append(image) or [])

    assert request_preview(subscriber).json() == {"candidates": []}
    assert images[0].shape == (180, 320, 3)
    assert images[0][0, 0].tolist() == pytest.approx([255, 0, 0], abs=3)


def test_job_tracks_the_chosen_outline_and_then_erases_it(
    subscriber, submit_project, run_job, run_sql
):
    outline = request_preview(subscriber).json()["candidates"][1]["outline"]
    targets = []

    def record_target(request, on_progress):
        targets.append(request.target)
        return write_result(request, on_progress)

    run_job(submit_project(targetOutline=outline), record_target)

    np.testing.assert_allclose(targets[0].outline.polygons, outline, atol=1e-6)
    assert run_sql("SELECT target_outline IS NULL FROM projects") == [(True,)]


def test_most_detailed_outline_is_still_accepted_by_a_project(subscriber, set_selector):
    polygons = np.random.default_rng(0).uniform(-1, 2, (100, 1001, 2)).astype(np.float32)
    set_selector(lambda image, x, y: [Candidate(Extent.WHOLE, Outline(list(polygons)))])
    outline = request_preview(subscriber).json()["candidates"][0]["outline"]

    assert subscriber.create_project(targetOutline=outline)


def test_large_frame_is_never_written_to_a_file(subscriber):
    noise = np.random.default_rng(0).integers(0, 255, (1200, 1600, 3), np.uint8)
    frame = encode_image(Image.fromarray(noise))
    assert len(frame) > 1_000_000

    with limit_file_size(100_000):
        assert request_preview(subscriber, imageBase64=frame).status_code == 200


def test_preview_uses_no_allowance(subscriber):
    request_preview(subscriber).raise_for_status()

    assert subscriber.get_entitlement()["allowanceUsed"] == 0


def test_preview_needs_consent(subscriber):
    response = request_preview(subscriber, consent=CONSENT | {"accepted": False})

    assert get_error(response) == (403, "consent_required")


def test_preview_needs_allowance(subscriber, run_sql):
    run_sql("UPDATE billing_periods SET allowance_used = allowance_total")

    assert get_error(request_preview(subscriber)) == (402, "allowance_exhausted")


@pytest.mark.parametrize(
    "frame",
    [
        "",
        "not base64 é",
        FRAME[:900],
        encode_image(Image.new("RGB", (8, 8)), "PNG"),
        encode_image(Image.new("L", (2049, 8))),
    ],
    ids=["empty", "text", "truncated", "PNG", "too wide"],
)
def test_invalid_image_is_refused(subscriber, frame):
    assert get_error(request_preview(subscriber, imageBase64=frame)) == (422, "image_invalid")


def test_oversized_body_is_refused(subscriber):
    response = request_preview(subscriber, imageBase64="A" * 4_000_000)

    assert get_error(response) == (413, "payload_too_large")


def test_previews_are_rate_limited(services, subscriber):
    services.settings = services.settings.model_copy(update={"previews_per_user_per_hour": 1})
    request_preview(subscriber)

    assert get_error(request_preview(subscriber)) == (429, "rate_limited")


def test_concurrent_previews_are_limited(settings, subscriber, set_selector):
    responses = []

    def start_another_preview(image, x, y):
        responses.append(request_preview(subscriber))
        return []

    set_selector(start_another_preview)
    request_preview(subscriber)

    assert len(responses) == settings.max_previews
    assert get_error(responses[0]) == (503, "server_busy")
