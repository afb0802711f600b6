import pytest

from maju.errors import ApiError


def list_stored_paths(settings):
    return [path for path in (settings.storage_directory / "files").rglob("*") if path.is_file()]


async def test_signed_url_serves_a_byte_range(context, user, anonymous_client):
    stored_file = await context.storage.save_file(user.id, b"0123456789", "audio/mpeg")
    url = context.storage.create_signed_url(stored_file.id)
    assert (await anonymous_client.get(url, headers={"Range": "bytes=2-4"})).content == b"234"


async def test_altered_signature_is_refused(context, user, anonymous_client):
    stored_file = await context.storage.save_file(user.id, b"photo", "image/jpeg")
    response = await anonymous_client.get(context.storage.create_signed_url(stored_file.id)[:-4])
    assert response.status_code == 404


async def test_file_over_the_quota_is_refused_and_removed(context, user, settings):
    settings.storage_quota_bytes = 10
    kept_file = await context.storage.save_file(user.id, b"123456", "image/jpeg")
    with pytest.raises(ApiError, match="exceed 10 bytes"):
        await context.storage.save_file(user.id, b"123456", "image/jpeg")
    assert list_stored_paths(settings) == [context.storage.get_path(kept_file.id)]


async def test_interrupted_upload_leaves_no_file(context, user, settings):
    async def generate_chunks():
        yield b"first chunk"
        raise ConnectionResetError

    with pytest.raises(ConnectionResetError):
        await context.storage.save_file(user.id, generate_chunks(), "image/jpeg")
    assert list_stored_paths(settings) == []


async def test_deleting_an_owners_files_keeps_other_files(context, create_user, settings):
    first_user, second_user = await create_user(), await create_user()
    await context.storage.save_file(first_user.id, b"first", "image/jpeg")
    kept_file = await context.storage.save_file(second_user.id, b"second", "image/jpeg")
    await context.storage.delete_owner_files(first_user.id)
    assert list_stored_paths(settings) == [context.storage.get_path(kept_file.id)]
