"""Whozit's API, worker and video engine."""
