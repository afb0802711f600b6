import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_SOURCE_PIXELS = 25_000_000
MAX_EDGE_PIXELS = 1280
JPEG_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")

# Decoding takes 8 bytes or more per pixel, so a process decodes one photo at a time.
photo_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")


class InvalidPhotoError(ValueError):
    pass


def sanitize_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG of at most MAX_EDGE_PIXELS per edge, without any metadata."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_SOURCE_PIXELS:
                raise InvalidPhotoError(f"Photo of size {source.size} exceeds {MAX_SOURCE_PIXELS} pixels.")
            source.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except (OSError, SyntaxError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError(f"Photo is not decodable as one of {ACCEPTED_FORMATS}.") from error

    # A new image inherits no EXIF, XMP or comment from the source.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


async def sanitize_photo_in_thread(content: bytes) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(photo_executor, sanitize_photo, content)
