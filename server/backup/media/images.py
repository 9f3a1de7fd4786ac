import io
import tempfile
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

from PIL import Image, ImageOps

from backup.media import storage
from backup.models import IMAGE_FORMATS_BY_MIME, MediaFile, MediaPart
from core.errors import ApiError, LimitExceededError

MAX_IMAGE_BYTES = 64 * 1024**2
MAX_IMAGE_PIXEL_COUNT = 50_000_000
THUMBNAIL_SIZE = (960, 960)


@contextmanager
def open_image(media_file: MediaFile, parts: Iterable[MediaPart]) -> Iterator[Image.Image]:
    """Open the file with the decoder for its declared type. Only its header is parsed yet."""
    too_large_error = LimitExceededError(
        "file_too_large", "The image", MAX_IMAGE_PIXEL_COUNT, "pixels"
    )
    with tempfile.TemporaryFile() as file:
        file.writelines(storage.read_range(parts, range(media_file.size_bytes)))
        try:
            with Image.open(file, formats=[IMAGE_FORMATS_BY_MIME[media_file.mime]]) as image:
                if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
                    raise too_large_error
                yield image
        except Image.DecompressionBombError as error:
            raise too_large_error from error
        except (OSError, SyntaxError, ValueError) as error:
            detail = f"body: The file is not a complete {media_file.mime} image."
            raise ApiError("invalid_media", detail, field="body") from error


def validate_image(media_file: MediaFile, parts: Iterable[MediaPart]) -> None:
    with open_image(media_file, parts) as image:
        # A JPEG then decodes at an eighth of its size, which still reads all its data.
        image.draft(None, (1, 1))
        image.load()


def render_thumbnail(media_file: MediaFile) -> bytes:
    with open_image(media_file, media_file.parts.all()) as image:
        image.draft(None, THUMBNAIL_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        foreground = image.convert("RGBA")
    foreground.thumbnail(THUMBNAIL_SIZE)
    thumbnail = Image.new("RGB", foreground.size, "white")
    thumbnail.paste(foreground, mask=foreground)
    output = io.BytesIO()
    thumbnail.save(output, "JPEG", quality=82)
    return output.getvalue()


def get_or_create_thumbnail(media_file: MediaFile) -> bytes:
    if media_file.thumbnail_name:
        return storage.read_object(media_file.thumbnail_name)
    content = render_thumbnail(media_file)
    name = storage.save_object(media_file.directory, content)
    if not MediaFile.objects.filter(id=media_file.id, thumbnail_name="").update(
        thumbnail_name=name
    ):
        # Another process stored a thumbnail first, or the file was deleted.
        storage.delete_object(name)
    return content
