"""Development tooling. The server in src/ imports nothing from here."""
