from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.actions import submit_document
from tests.clients import create_client, get_error
from tests.images import build_upload, encode_test_image, list_media_files

# How a camera stores an upright picture under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


@pytest.fixture
def image_url(buyer):
    return submit_document(buyer).json()["front_image_url"]


def round_trip_image(buyer, content):
    url = submit_document(buyer, front_image=build_upload(content)).json()["front_image_url"]
    return Image.open(BytesIO(create_client().get(url).content))


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_image_reads_back_upright(buyer, orientation, transposition):
    upright = Image.new("L", (64, 32))
    upright.paste(255, (0, 0, 16, 16))
    exif, content = Image.Exif(), BytesIO()
    exif[ExifTags.Base.Orientation] = orientation
    upright.transpose(transposition).save(content, "JPEG", exif=exif)

    image = round_trip_image(buyer, content.getvalue())

    assert image.size == (64, 32)
    assert image.getpixel((4, 4)) == (255, 255, 255)


def test_metadata_is_removed(buyer):
    exif = Image.Exif()
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    image = round_trip_image(buyer, encode_test_image(exif=exif, comment="home", xmp=b"<x/>"))

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    "options",
    [
        {"mode": "CMYK"},
        {"mode": "L"},
        {"progressive": True},
        {"image_format": "MPO", "save_all": True, "append_images": [Image.new("RGB", (9, 9))]},
    ],
)
def test_jpeg_variant_is_stored_as_a_plain_jpeg(buyer, options):
    image = round_trip_image(buyer, encode_test_image(**options))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (60, 40))


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        pytest.param(encode_test_image(image_format="PNG"), "not a JPEG", id="png"),
        pytest.param(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", "not a JPEG", id="heic"),
        pytest.param(encode_test_image((600, 400))[:-500], "incomplete", id="truncated"),
        pytest.param(encode_test_image() + bytes(5 * 1024 * 1024), "5 MB", id="oversized"),
        pytest.param(encode_test_image((5001, 5000), "L"), "megapixels", id="too many pixels"),
    ],
)
def test_bad_file_is_explained_and_nothing_is_stored(buyer, content, expected_text):
    response = submit_document(buyer, back_image=build_upload(content))

    assert expected_text in response.json()["fields"]["back_image"][0]
    assert (buyer.kyc_documents.count(), list_media_files()) == (0, [])


def test_image_must_not_be_cached(image_url):
    assert create_client().get(image_url)["Cache-Control"] == "no-store"


def test_expired_url_is_refused(image_url, clock):
    clock.shift(timedelta(minutes=10))

    assert get_error(create_client().get(image_url)) == (403, "invalid_signature")


@pytest.mark.parametrize("part", ["encrypted/", "expires=", "signature="])
def test_altered_url_is_refused(image_url, part):
    response = create_client().get(image_url.replace(part, f"{part}1"))

    assert get_error(response) == (403, "invalid_signature")
