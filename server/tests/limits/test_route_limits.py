import pytest
from fastapi.routing import iter_route_contexts

from maju.limits.dependencies import SMALL_BODY_SIZE

RATE_LIMIT_DEPENDENCY_NAMES = {"count_user_request", "count_anonymous_request"}


@pytest.fixture
def write_routes(app):
    return [route for route in iter_route_contexts(app.routes) if (route.methods or set()) - {"GET", "HEAD"}]


def test_every_write_route_declares_a_body_limit(write_routes):
    assert [route.name for route in write_routes if route.max_body_size is None] == []


def test_every_write_route_declares_a_rate_limit(write_routes):
    unlimited_names = [
        route.name
        for route in write_routes
        if not any(item.dependency.__name__ in RATE_LIMIT_DEPENDENCY_NAMES for item in route.dependencies)
    ]
    assert unlimited_names == []


async def test_declared_oversized_body_is_refused(user):
    response = await user.client.patch("/me", json={"uiLanguage": "x" * SMALL_BODY_SIZE})
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_chunked_oversized_body_is_refused_before_it_ends(user):
    sent_chunk_count = 0

    async def generate_chunks():
        nonlocal sent_chunk_count
        for _ in range(100):
            sent_chunk_count += 1
            yield b" " * SMALL_BODY_SIZE

    response = await user.client.patch("/me", content=generate_chunks())
    assert (response.status_code, response.json()["code"], sent_chunk_count) == (413, "body_too_large", 2)
