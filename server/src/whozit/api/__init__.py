"""What all HTTP routes share: schemas, errors, limits and the OpenAPI document."""
