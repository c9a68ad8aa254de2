"""Subscriptions and their video allowance."""
