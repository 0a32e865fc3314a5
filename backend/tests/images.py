from io import BytesIO
from pathlib import Path

from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_test_image(size=(60, 40), mode="RGB", image_format="JPEG", **options):
    output = BytesIO()
    Image.linear_gradient("L").resize(size).convert(mode).save(output, image_format, **options)
    return output.getvalue()


def build_upload(content=None):
    return SimpleUploadedFile("id.jpg", content or encode_test_image(), "image/jpeg")


def list_media_files():
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]
