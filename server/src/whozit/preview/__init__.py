"""The mask preview for one frame."""
