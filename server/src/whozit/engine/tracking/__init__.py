"""Subject selection and tracking."""
