"""Projects, their uploads and their results."""
