import io

import pytest
from PIL import ExifTags, Image

from backup.models import MediaFile
from tests.support.payloads import build_image, generate_id


def get_thumbnail(device, file_id):
    return Image.open(io.BytesIO(device.get(f"/backup/media/{file_id}/thumbnail").content))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2560, 1920), (960, 720)), ((500, 2000), (240, 960)), ((64, 48), (64, 48))],
)
def test_is_a_jpeg_of_at_most_960_pixels(device, size, expected_size):
    thumbnail = get_thumbnail(device, device.upload(build_image(size=size), "image/jpeg"))

    assert (thumbnail.format, thumbnail.size) == ("JPEG", expected_size)


def test_shows_transparency_as_white(device):
    content = build_image("PNG", mode="RGBA", color=(0, 0, 0, 0))

    thumbnail = get_thumbnail(device, device.upload(content, "image/png"))

    assert thumbnail.getpixel((0, 0)) == (255, 255, 255)


def test_is_upright_and_has_no_exif_tags(device):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = build_image(size=(64, 48), exif=exif)

    thumbnail = get_thumbnail(device, device.upload(content, "image/jpeg"))

    assert (thumbnail.size, dict(thumbnail.getexif())) == ((48, 64), {})


def test_is_rendered_on_request_without_a_worker(device, api):
    path = f"/backup/media/{generate_id()}"
    with device.connect_http(api) as client:
        client.put(path, content=build_image("PNG"), headers={"Content-Type": "image/png"})
        assert MediaFile.objects.get().thumbnail_name == ""

        response = client.get(f"{path}/thumbnail")

    assert Image.open(io.BytesIO(response.content)).format == "JPEG"


def test_audio_has_no_thumbnail(device):
    assert device.get(f"/backup/media/{device.upload()}/thumbnail").status_code == 404


def test_the_image_of_another_account_is_not_found(device, other_account):
    file_id = other_account.upload(build_image(), "image/jpeg")

    assert device.get(f"/backup/media/{file_id}/thumbnail").status_code == 404
