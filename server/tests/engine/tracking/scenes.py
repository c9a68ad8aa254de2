"""Generated scenes of a walking figure, with its true mask in every frame."""

from dataclasses import dataclass

import cv2
import numpy as np

from whozit.engine.request import Target

WIDTH, HEIGHT = 480, 270
FRAME_RATE = 15
TORSO_Y = 130
RED, YELLOW = (200, 30, 40), (240, 220, 40)


def draw_backdrop(seed=0):
    """A mottled wall above a floor; each seed gives another room."""
    random = np.random.default_rng(seed)
    mottle = cv2.resize(random.normal(0, 22, (9, 16)), (WIDTH, HEIGHT), interpolation=2)
    wall, floor = (
        [(170, 190, 200), (120, 130, 100)] if seed % 2 == 0 else [(60, 90, 70), (190,) * 3]
    )
    image = np.where(np.arange(HEIGHT)[:, None, None] < 170, wall, floor) + mottle[..., None]
    return (image + random.normal(0, 3, image.shape)).clip(0, 255).astype(np.uint8)


def draw_figure(image, x, shirt=RED, trousers=(30, 40, 110)):
    """Draw a figure whose torso is centered at `x`, and return its mask."""
    before, x = image.copy(), round(x)
    stride = round(10 * np.sin(x / 12))
    for side in (-1, 1):
        cv2.line(image, (x + 7 * side, 155), (x + (9 + stride) * side, 215), trousers, 14)
        cv2.line(image, (x + 15 * side, 108), (x + 24 * side, 150), shirt, 9)
    cv2.rectangle(image, (x - 16, 102), (x + 16, 156), shirt, -1)
    cv2.circle(image, (x, 87), 15, (215, 160, 130), -1)
    cv2.ellipse(image, (x, 84), (15, 13), 0, 180, 360, (50, 30, 20), -1)
    return (image != before).any(axis=2)


@dataclass
class Scene:
    """A FrameSequence. `subjects` and `others` hold the true masks of each frame."""

    images: list
    subjects: list
    others: list
    size = (WIDTH, HEIGHT)

    @property
    def timestamps(self):
        return [index / FRAME_RATE for index in range(len(self.images))]

    def read_rgb(self, index):
        return self.images[index]

    def read_luma(self, index):
        return cv2.cvtColor(self.images[index], cv2.COLOR_RGB2GRAY)

    def __add__(self, other):
        return Scene(
            self.images + other.images, self.subjects + other.subjects, self.others + other.others
        )


def build_scene(positions, other_positions=None, other_colors=(), pole=None, seed=0):
    """The subject is at `positions` (None: absent), behind the columns `pole`."""
    backdrop = draw_backdrop(seed)
    empty = np.zeros((HEIGHT, WIDTH), bool)
    scene = Scene([], [], [])
    for index, x in enumerate(positions):
        image = backdrop.copy()
        other = empty
        if other_positions is not None:
            other = draw_figure(image, other_positions[index], *other_colors)
        subject = empty.copy() if x is None else draw_figure(image, x)
        if pole:
            image[:, pole] = (95, 85, 80)
            subject[:, pole] = False
        scene += Scene([image], [subject], [other & ~subject])
    return scene


def track_scene(tracker, scene, tap_index=0, outline=None):
    """Tap the subject's torso, and return the painted masks."""
    x = np.flatnonzero(scene.subjects[tap_index][TORSO_Y]).mean()
    target = Target(tap_index / FRAME_RATE, x / WIDTH, TORSO_Y / HEIGHT, outline)
    outlines = tracker.track(scene, tap_index, target, lambda fraction: None)
    return [outline.rasterize(WIDTH, HEIGHT) for outline in outlines]


def list_exposed_frames(scene, masks, min_pixel_count=300):
    return [
        index
        for index, (subject, mask) in enumerate(zip(scene.subjects, masks, strict=True))
        if subject.sum() >= min_pixel_count and mask[subject].mean() < 0.9
    ]


def list_frames_hiding_other(scene, masks):
    return [
        index
        for index, (other, mask) in enumerate(zip(scene.others, masks, strict=True))
        if other.any() and mask[other].mean() > 0.2
    ]
