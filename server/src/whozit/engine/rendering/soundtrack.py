"""The output's audio."""

from fractions import Fraction

import numpy as np

from whozit.engine.game_rules import QUESTION_CARD_SECONDS
from whozit.engine.request import GameOptions
from whozit.engine.video.audio import SAMPLE_RATE, Samples

# Long enough to prevent a click at a cut, too short to be heard as a fade.
FADE_SECONDS = 0.005
TICK_SECONDS = 0.15
TICK_DECAY_SECONDS = 0.022
TICK_AMPLITUDE = 0.3
TICK_HERTZ = 880
LAST_TICK_HERTZ = 1320


def count_card_frames(game: GameOptions, frame_rate: Fraction) -> tuple[int, int]:
    """Return the frame counts of the question card and of the countdown."""
    return round(QUESTION_CARD_SECONDS * frame_rate), round(game.countdown_seconds * frame_rate)


def build_game_soundtrack(clip: Samples, game: GameOptions, frame_rate: Fraction) -> Samples:
    """Return silence, the clip's audio (or silence), a tick each second, and the clip's audio."""
    question, countdown = (
        np.zeros((len(clip), round(frame_count / frame_rate * SAMPLE_RATE)), np.float32)
        for frame_count in count_card_frames(game, frame_rate)
    )
    for second in range(game.countdown_seconds):
        is_last = second == game.countdown_seconds - 1
        tick = _synthesize_tick(LAST_TICK_HERTZ if is_last else TICK_HERTZ)
        countdown[:, second * SAMPLE_RATE :][:, : len(tick)] = tick
    clip = _fade_edges(clip)
    masked = np.zeros_like(clip) if game.mute_until_reveal else clip
    return np.concatenate([question, masked, countdown, clip], axis=1)


def _fade_edges(samples: Samples) -> Samples:
    positions = np.arange(samples.shape[1], dtype=np.float32)
    gain = np.minimum(positions, positions[::-1]) / (FADE_SECONDS * SAMPLE_RATE)
    return np.asarray(samples * gain.clip(0, 1), np.float32)


def _synthesize_tick(frequency_hertz: float) -> Samples:
    """Return a decaying tone with an inharmonic overtone, which sounds like a wood block."""
    seconds = np.arange(round(TICK_SECONDS * SAMPLE_RATE)) / SAMPLE_RATE
    phase = 2 * np.pi * frequency_hertz * seconds
    decay = np.exp(-seconds / TICK_DECAY_SECONDS)
    tone = np.sin(phase) * decay + 0.4 * np.sin(2.76 * phase) * decay**3
    return np.asarray(TICK_AMPLITUDE * tone, np.float32)
