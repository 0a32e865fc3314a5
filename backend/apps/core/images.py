from io import BytesIO
from typing import Any

from django.utils.translation import gettext_lazy as _
from PIL import Image, ImageOps, UnidentifiedImageError
from rest_framework import serializers

MAX_IMAGE_BYTES = 5 * 1024 * 1024
MAX_IMAGE_PIXELS = 25_000_000


class JpegField(serializers.FileField):
    """Decodes an uploaded JPEG into an upright RGB image with no metadata."""

    default_error_messages = {
        "too_large": _("That is too large to send. A photo can be at most 5 MB."),
        "too_many_pixels": _("That photo has more than 25 megapixels. Choose a smaller one."),
        "not_jpeg": _("That file is not a JPEG photo."),
        "damaged": _("That photo is damaged or incomplete. Take it again."),
    }

    def to_internal_value(self, data: Any) -> Any:
        upload = super().to_internal_value(data)
        if upload.size > MAX_IMAGE_BYTES:
            self.fail("too_large")
        try:
            # The JPEG plugin also opens MPO, which many phone cameras write.
            with Image.open(upload, formats=["JPEG"]) as original:
                if original.width * original.height > MAX_IMAGE_PIXELS:
                    self.fail("too_many_pixels")
                ImageOps.exif_transpose(original, in_place=True)
                image = original.convert("RGB")
        except UnidentifiedImageError:
            self.fail("not_jpeg")
        except Image.DecompressionBombError:
            self.fail("too_many_pixels")
        except OSError:
            self.fail("damaged")
        image.info.clear()
        return image


def encode_image(
    image: Image.Image, *, max_side: int, quality: int, image_format: str = "JPEG"
) -> bytes:
    """Encode a copy of `image` that is no wider or taller than `max_side` pixels."""
    resized = image.copy()
    resized.thumbnail((max_side, max_side))
    output = BytesIO()
    resized.save(output, image_format, quality=quality, optimize=True)
    return output.getvalue()
