"""Reads the operations of openapi.json, and builds example values from its schemas."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
EXAMPLE_TEXT = "Wear a helmet"
EXAMPLES_BY_FORMAT = {"date": "2027-01-11", "date-time": "2999-01-11T09:12:00Z"}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    requires_token: bool
    parameter_schemas: dict
    media_type: str | None
    body_schema: dict | None

    def __str__(self):
        return self.id


def parse_operation(method, path, definition):
    content = definition.get("requestBody", {}).get("content", {})
    media_type = next(iter(content), None)
    return Operation(
        id=definition["operationId"],
        method=method.upper(),
        path=path,
        requires_token="security" in definition,
        parameter_schemas={item["name"]: item["schema"] for item in definition.get("parameters", [])},
        media_type=media_type,
        body_schema=content[media_type]["schema"] if media_type == "application/json" else None,
    )


OPERATIONS = {
    definition["operationId"]: parse_operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


def get_schema(name):
    return DOCUMENT["components"]["schemas"][name]


def build_example(schema, values):
    """Return a value of schema with every optional property. values overrides properties by name."""
    if "$ref" in schema:
        return build_example(get_schema(schema["$ref"].rpartition("/")[2]), values)
    if "anyOf" in schema:
        return build_example(schema["anyOf"][0], values)
    if "const" in schema:
        return schema["const"]
    if "enum" in schema:
        return schema["enum"][0]
    match schema["type"]:
        case "object":
            return build_properties(schema.get("properties", {}), values)
        case "array":
            return [build_example(schema["items"], values) for _ in range(schema.get("minItems", 1))]
        case "integer" | "number":
            return schema.get("default", int(schema.get("minimum", 1)))
        case "boolean":
            return schema.get("default", False)
    if schema.get("format") == "uuid":
        return str(uuid4())
    return EXAMPLES_BY_FORMAT.get(schema.get("format"), EXAMPLE_TEXT)


def build_properties(schemas, values):
    return {
        name: values[name] if name in values else build_example(schema, values)
        for name, schema in schemas.items()
    }
