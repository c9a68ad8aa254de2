"""Chooses which earlier detections the model is reminded of."""

from dataclasses import dataclass

from whozit.engine.tracking.model.network import RECENT_MEMORY_COUNT, Memory

# The model was trained with 16 object pointers, and loses a turning subject with only a few.
CAPACITY = 14


@dataclass(frozen=True)
class MemoryBank:
    """Immutable. `entries` holds each memory with its quality, the latest first."""

    entries: tuple[tuple[Memory, float], ...] = ()

    def add(self, memory: Memory, quality: float) -> "MemoryBank":
        return MemoryBank(((memory, quality), *self.entries)[:CAPACITY])

    def keep_best_views(self) -> "MemoryBank":
        """Drop the slivers of a disappearing subject, which would not match it on its return."""
        ranked = sorted(self.entries, key=lambda entry: -entry[1])
        return MemoryBank(tuple(entry for entry in ranked if entry[1] >= ranked[0][1] / 2))

    def list_recent(self) -> list[Memory]:
        return [memory for memory, _ in self.entries]

    def list_anchors(self) -> list[Memory]:
        """Return the best of the older views, which outlasts an occlusion or an exit."""
        older = sorted(self.entries[RECENT_MEMORY_COUNT:], key=lambda entry: entry[1])
        return [memory for memory, _ in older[-1:]]
