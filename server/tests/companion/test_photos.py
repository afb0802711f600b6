from io import BytesIO

import pytest
from PIL import ExifTags, Image

from maju.companion.photos import InvalidPhotoError, sanitize_photo


def encode_image(image: Image.Image, image_format: str = "JPEG", **options) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def open_sanitized(content: bytes) -> Image.Image:
    return Image.open(BytesIO(sanitize_photo(content)))


def test_limits_the_longer_edge():
    assert open_sanitized(encode_image(Image.new("RGB", (4000, 3000)))).size == (1280, 960)


def test_removes_the_location_and_comments():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (34.0, 53.0, 0.0)}

    photo = open_sanitized(encode_image(Image.new("RGB", (20, 10)), exif=exif, comment="Geoje"))

    assert not photo.getexif()
    assert "comment" not in photo.info


def test_applies_the_orientation_before_removing_it():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_sanitized(encode_image(Image.new("RGB", (20, 10)), exif=exif)).size == (10, 20)


def test_draws_transparent_pixels_white():
    photo = open_sanitized(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<svg/>", id="unsupported format"),
        pytest.param(encode_image(Image.effect_noise((200, 200), 50))[:900], id="truncated"),
        pytest.param(encode_image(Image.new("1", (9000, 9000)), "PNG"), id="too many pixels"),
    ],
)
def test_refuses_an_invalid_photo(content):
    with pytest.raises(InvalidPhotoError):
        sanitize_photo(content)
