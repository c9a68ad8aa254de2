"""The base class and field types of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        extra="forbid",
        from_attributes=True,
    )


UnitInterval = Annotated[float, Field(strict=True, ge=0, le=1)]

# Printable ASCII without spaces: the alphabet of JWTs, receipts and nonces.
TOKEN_PATTERN = r"^[!-~]+$"
