"""Framing, mask painting and the game's cards."""
