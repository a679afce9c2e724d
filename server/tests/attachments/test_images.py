from io import BytesIO

import pytest
from PIL import ExifTags, Image

from app.attachments.images import convert_photo
from app.errors import ApiError
from tests.message_factories import encode_image

ROTATE_CLOCKWISE = 6


def decode_jpeg(content):
    return Image.open(BytesIO(content), formats=["JPEG"])


def encode_phone_photo(image_format):
    """Return a sideways photo, with a GPS position, whose top is red when upright."""
    image = Image.new("RGB", (160, 80), "blue")
    image.paste("red", (0, 0, 80, 80))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.Base.Make] = "private-make"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (44.0, 1.0, 2.0)}
    return encode_image(
        image, image_format, exif=exif.tobytes(), xmp=b"private-xmp", comment=b"private-comment"
    )


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_orientation_is_applied_once(image_format):
    photo = convert_photo(encode_phone_photo(image_format))

    red, _, blue = decode_jpeg(photo.content).getpixel((40, 20))
    assert (photo.width, photo.height) == (80, 160)
    assert red > blue


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_metadata_is_removed(image_format):
    photo = convert_photo(encode_phone_photo(image_format))

    for content in (photo.content, photo.thumbnail_content):
        assert not decode_jpeg(content).getexif()
        assert b"private" not in content


def test_large_photo_is_scaled_down():
    photo = convert_photo(encode_image(Image.new("RGB", (4032, 3024))))

    assert decode_jpeg(photo.content).size == (photo.width, photo.height) == (3000, 2250)
    assert decode_jpeg(photo.thumbnail_content).size == (640, 480)


def test_transparency_becomes_white():
    photo = convert_photo(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert decode_jpeg(photo.content).getpixel((4, 4)) == (255, 255, 255)


def test_image_over_50_megapixels_is_refused_from_its_header():
    header = encode_image(Image.new("1", (10_000, 5_001)), "PNG")[:100]

    with pytest.raises(ApiError, match="50000000 pixels"):
        convert_photo(header)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg onload='alert(1)'/>", id="svg"),
        pytest.param(encode_image(image_format="TIFF"), id="tiff"),
        pytest.param(encode_image()[:-30], id="truncated-jpeg"),
        pytest.param(encode_image(image_format="HEIF")[:-30], id="truncated-heif"),
    ],
)
def test_invalid_image_is_refused(content):
    with pytest.raises(ApiError) as error:
        convert_photo(content)

    assert error.value.code == "invalid_image"
