"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from pydantic.json_schema import models_json_schema

from whozit.api.errors import ErrorResponse
from whozit.projects.schemas import ProjectStatusEvent

SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
}


def complete_spec(spec: dict[str, Any]) -> dict[str, Any]:
    spec = _merge_nested_schemas(spec)
    _, extra_schemas = models_json_schema(
        [(ErrorResponse, "validation"), (ProjectStatusEvent, "validation")],
        ref_template=SCHEMA_PREFIX + "{model}",
    )
    spec["components"]["schemas"].update(extra_schemas["$defs"])
    for operations in spec["paths"].values():
        for operation in operations.values():
            operation["responses"].update({"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE})
            for parameter in operation["parameters"]:
                if parameter["name"] == "project_id":
                    parameter["schema"]["format"] = "uuid"
    _describe_upload(spec["paths"]["/projects/{project_id}/source"]["put"])
    for download in ("result", "thumbnail"):
        responses = spec["paths"][f"/projects/{{project_id}}/{download}"]["get"]["responses"]
        responses["206"] = {**responses["200"], "description": "The requested `Range`"}
    del spec["paths"]["/auth/apple/callback"]["post"]["responses"]["303"]["content"]
    return spec


def _merge_nested_schemas(spec: dict[str, Any]) -> dict[str, Any]:
    """Rename each `Parent.Child` schema to `Child`, so that clients get one type per model."""
    merged: dict[str, Any] = json.loads(
        re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(spec))
    )
    schemas = merged["components"]["schemas"]
    merged["components"]["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in schemas.items()
    }
    return merged


def _describe_upload(operation: dict[str, Any]) -> None:
    operation["parameters"].append(
        {
            "name": "Content-Range",
            "in": "header",
            "required": True,
            "description": "`bytes <first>-<last>/<sourceSizeBytes>`, both ends inclusive.",
            "schema": {"type": "string", "pattern": "^bytes [0-9]+-[0-9]+/[0-9]+$"},
        }
    )
    operation["requestBody"] = {
        "required": True,
        "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
    }
