"""Every operation of openapi.json, called with malformed, oversized and out-of-range input."""

from dataclasses import replace

import pytest

from maju.limits.dependencies import MEGABYTE
from maju.sync.collections import COLLECTIONS
from tests.support import sync
from tests.support.bad_values import list_part_variants, list_variants
from tests.support.example_requests import (
    MULTIPART_END,
    MULTIPART_START,
    ApiRequest,
    build_request,
    call_operation,
    prepare_request,
)
from tests.support.openapi import OPERATIONS
from tests.support.rooms import get_error

BODY_OPERATIONS = [operation for operation in OPERATIONS.values() if operation.media_type]
INPUT_OPERATIONS = [o for o in OPERATIONS.values() if o.parameter_schemas or o.body_schema]
MALFORMED_BODIES = [
    b"",
    b"{",
    b"\xff\xfe\x00",
    b"[" * 5_000,
    b'{"a":' * 900 + b"1" + b"}" * 900,
    b"1" * 5_000,
    b"RIFF\xff\xff\xff\xffWAVEfmt ",
    MULTIPART_START,
    MULTIPART_END,
    MULTIPART_START.replace(b"Content-Disposition", b"\x00\xff") + MULTIPART_END,
]
MALFORMED_CONTENT_TYPES = [b"", b"text/plain", b"audio/wav", b"multipart/form-data", b"\xff; boundary=\xff"]
MEMORY_DATE = {"calendar": "solar", "year": 2027, "month": 5, "day": 3, "isLeapMonth": False}
RECORD_BUILDERS = {
    "conversations": lambda: sync.build_conversation(summary="Agreed", actionItems=["Inspect"]),
    "utterances": lambda: sync.build_utterance(speakerName="Nok"),
    "glossaries": sync.build_glossary,
    "terms": sync.build_term,
    "memories": lambda: sync.build_memory(kind="date", date=MEMORY_DATE, recurring=True),
}
PARENT_COLLECTIONS = {"utterances": "conversations", "terms": "glossaries"}


def assert_handled(response, description):
    assert response.status_code < 500, ascii(description)[:500]
    assert response.is_success or set(response.json()) == {"code", "message"}


def list_request_variants(request: ApiRequest):
    bodies = list_variants(request.body) if request.body else []
    return [
        *(replace(request, parameters=parameters) for parameters in list_part_variants(request.parameters)),
        *(replace(request, body=body) for body in bodies),
    ]


@pytest.mark.parametrize("operation", INPUT_OPERATIONS, ids=str)
async def test_bad_values_cause_no_server_error(scenario, operation):
    variants = list_request_variants(await prepare_request(scenario, operation))
    for index in range(len(variants)):
        response = await variants[index].send()
        assert_handled(response, (variants[index].parameters, variants[index].body))
        if response.is_success and operation.method != "GET":
            # A successful write can consume the prepared state or the request's id.
            variants = list_request_variants(await prepare_request(scenario, operation))


async def test_malformed_bodies_cause_no_server_error(scenario):
    for operation in BODY_OPERATIONS:
        request = await prepare_request(scenario, operation)
        for content in MALFORMED_BODIES:
            assert_handled(await request.send(content=content), (operation.id, content))
        for content_type in MALFORMED_CONTENT_TYPES:
            response = await request.send(headers={"Content-Type": content_type})
            assert_handled(response, (operation.id, content_type))


async def test_declared_oversized_bodies_are_refused(scenario):
    for operation in BODY_OPERATIONS:
        request = await prepare_request(scenario, operation)
        response = await request.send(headers={"Content-Length": str(1_000 * MEGABYTE)})
        assert get_error(response) == (413, "body_too_large"), operation.id


@pytest.mark.parametrize("byte_range", ["bytes=9999-", "bytes=5-1", "bytes=a-b", "lines=1-2"])
async def test_bad_download_range_causes_no_server_error(scenario, byte_range):
    request = await prepare_request(scenario, OPERATIONS["get_file_content"])
    assert (await request.send(headers={"Range": byte_range})).status_code < 500


@pytest.mark.parametrize("collection", COLLECTIONS)
async def test_bad_record_fields_leave_the_account_readable(scenario, collection):
    """openapi.json does not describe a pushed record's fields, which are validated per record."""
    user, build_record = scenario.user, RECORD_BUILDERS[collection]
    parent_id = None
    if parent_collection := PARENT_COLLECTIONS.get(collection):
        parent = await sync.create_record(user, parent_collection, RECORD_BUILDERS[parent_collection]())
        parent_id = parent["id"]

    async def push_records(operation, records):
        values = {"collection": collection, "parentId": parent_id, "operation": operation, "records": records}
        response = await build_request(OPERATIONS["push_changes"], user, values).send()
        assert response.status_code == 200, response.text

    fields = {name: value for name, value in build_record().items() if name != "id"}
    variants = list_part_variants(fields)
    await push_records("create", [build_record() | variant for variant in variants])
    changes = [{name: value for name, value in item.items() if value != fields[name]} for item in variants]
    records = [build_record() for _ in changes]
    await push_records("create", records)
    await push_records("update", [{"id": r["id"], **c} for r, c in zip(records, changes, strict=True)])

    assert (await sync.pull_changes(user))[collection]
    await call_operation(scenario, "extract_memories")
