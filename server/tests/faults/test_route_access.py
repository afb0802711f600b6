"""Every operation of openapi.json, called without a token and with another user's ids."""

import pytest

from tests.support.example_requests import call_operation, prepare_request
from tests.support.openapi import EXAMPLE_TEXT, OPERATIONS, build_example
from tests.support.rooms import get_error

PUBLIC_OPERATION_IDS = {
    "create_guest",
    "get_capabilities",
    "get_file_content",
    "get_health",
    "get_readiness",
    "receive_app_store_notification",
    "refresh_token",
    "revoke_refresh_token",
}
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS.values() if operation.requires_token]


def list_body_fields(operation):
    return list(build_example(operation.body_schema, {})) if operation.body_schema else []


def refers_to_resource(operation):
    names = [*operation.parameter_schemas, *list_body_fields(operation)]
    return "{" in operation.path or "roomId" in names


def test_only_the_known_operations_are_public():
    assert set(OPERATIONS) - {operation.id for operation in PRIVATE_OPERATIONS} == PUBLIC_OPERATION_IDS


async def test_every_example_request_succeeds(scenario):
    for operation_id in OPERATIONS:
        await call_operation(scenario, operation_id)


async def test_private_operations_refuse_a_missing_or_invalid_token(scenario, anonymous_client):
    authorizations = [b"", b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic YTpi"]
    authorizations.append(f"Bearer {scenario.user.refresh_token}".encode())
    for operation in PRIVATE_OPERATIONS:
        request = await prepare_request(scenario, operation)
        for authorization in authorizations:
            headers = {"Authorization": authorization} if authorization else {}
            response = await request.send(anonymous_client, headers=headers)
            assert get_error(response) == (401, "invalid_token"), operation.id


@pytest.mark.parametrize("operation", list(filter(refers_to_resource, PRIVATE_OPERATIONS)), ids=str)
async def test_another_users_resource_is_not_found_and_stays_usable(scenario, operation):
    request = await prepare_request(scenario, operation)
    stranger = await scenario.create_user(plan="plus")

    assert get_error(await request.send(stranger.client)) == (404, "not_found")
    assert (await request.send()).is_success


@pytest.mark.parametrize("operation", [o for o in PRIVATE_OPERATIONS if "id" in list_body_fields(o)], ids=str)
async def test_another_users_client_generated_id_is_not_found(scenario, operation):
    request = await prepare_request(scenario, operation)
    await request.send()

    response = await request.send((await scenario.create_user()).client)

    assert '"not_found"' in response.text


async def test_no_read_operation_shows_another_users_data(scenario):
    for operation_id in ["extract_memories", "update_instructions", "push_changes"]:
        await call_operation(scenario, operation_id)
    requests = [await prepare_request(scenario, o) for o in PRIVATE_OPERATIONS if o.method == "GET"]
    stranger = await scenario.create_user()

    for request in requests:
        text = (await request.send(stranger.client)).text
        assert EXAMPLE_TEXT not in text, request.operation.id
        assert str(scenario.user.id) not in text, request.operation.id
