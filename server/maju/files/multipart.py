"""Streams a multipart upload. FastAPI's UploadFile would spool all of it before the route runs."""

from collections.abc import AsyncIterable, AsyncIterator

from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header

from maju.errors import ApiError


class InvalidMultipartError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "invalid_input", "body must be complete multipart/form-data with one part")


async def iterate_multipart_file(
    content_type: str, body: AsyncIterable[bytes], max_size: int
) -> AsyncIterator[bytes]:
    """Yield the content of the only part of body, which must not exceed max_size bytes."""
    media_type, parameters = parse_options_header(content_type)
    if media_type != b"multipart/form-data" or b"boundary" not in parameters:
        raise InvalidMultipartError
    parsed_chunks: list[bytes] = []
    size_bytes = 0
    part_count = 0

    def collect_chunk(data: bytes, start: int, end: int) -> None:
        nonlocal size_bytes
        size_bytes += end - start
        if size_bytes > max_size:
            raise ApiError(413, "file_too_large", f"the file exceeds {max_size} bytes")
        parsed_chunks.append(data[start:end])

    def count_part() -> None:
        nonlocal part_count
        part_count += 1

    try:
        parser = MultipartParser(
            parameters[b"boundary"], {"on_part_data": collect_chunk, "on_part_end": count_part}
        )
        async for body_chunk in body:
            parser.write(body_chunk)
            yield b"".join(parsed_chunks)
            parsed_chunks.clear()
    except FormParserError:
        raise InvalidMultipartError from None
    if part_count != 1:
        raise InvalidMultipartError
