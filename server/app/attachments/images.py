"""Converts an uploaded photo to JPEGs that are upright and hold no metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from app.errors import ApiError

register_heif_opener()

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
PHOTO_BOUNDS = (3000, 3000)
THUMBNAIL_BOUNDS = (640, 640)
JPEG_QUALITY = 85


class PhotoTooLargeError(ApiError):
    def __init__(self, limit: str) -> None:
        super().__init__(413, "payload_too_large", f"file exceeds the limit of {limit}.")


@dataclass(frozen=True)
class Photo:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def convert_photo(content: bytes) -> Photo:
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"{MAX_PHOTO_BYTES} bytes")
    try:
        image = decode_image(content)
    except Image.DecompressionBombError:
        raise PhotoTooLargeError(f"{MAX_PIXEL_COUNT} pixels") from None
    # Pillow and libheif report malformed files with all of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        formats = ", ".join(ACCEPTED_FORMATS)
        raise ApiError(422, "invalid_image", f"file is not a complete image ({formats}).") from None

    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_BOUNDS)
    return Photo(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def decode_image(content: bytes) -> Image.Image:
    """Return the pixels within PHOTO_BOUNDS, in a new image that has only the color profile."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # The size is in the header, so an oversized image is never decoded.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        source.thumbnail(PHOTO_BOUNDS)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
        image = Image.new("RGB", upright.size, "white")
        image.paste(upright, mask=upright)
        if source.mode in ("RGB", "RGBA"):
            image.info["icc_profile"] = source.info.get("icc_profile")
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
