import logging
import re
import time
import uuid
from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.encoding import escape_uri_path

from apps.core.error_handlers import build_too_large_response
from apps.core.logs import current_request_id

GetResponse = Callable[[HttpRequest], HttpResponse]

REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")

logger = logging.getLogger("yange.request")


def assign_request_id(get_response: GetResponse) -> GetResponse:
    """Log each request under the proxy's `X-Request-ID`, or a new one, and echo that id."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        request_id = request.META.get("HTTP_X_REQUEST_ID", "")
        if not REQUEST_ID_PATTERN.fullmatch(request_id):
            request_id = uuid.uuid4().hex
        current_request_id.set(request_id)
        started_at = time.perf_counter()
        response = get_response(request)
        duration_ms = (time.perf_counter() - started_at) * 1000
        path = escape_uri_path(request.path)
        logger.info("%s %s %d %.1f ms", request.method, path, response.status_code, duration_ms)
        response["X-Request-ID"] = request_id
        return response

    return handle_request


def discard_unread_body(get_response: GetResponse) -> GetResponse:
    """Read a refused request to its end.

    Otherwise granian closes the connection during the upload, and nginx can replace the refusal
    with a 502.
    """

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if 0 < _get_content_length(request) <= settings.MAX_MULTIPART_BODY_BYTES:
            request.read()
        return response

    return handle_request


def limit_body_size(get_response: GetResponse) -> GetResponse:
    """Refuse by `Content-Length` before parsing. Django's own limit does not count files."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.content_type == "multipart/form-data":
            max_bytes = settings.MAX_MULTIPART_BODY_BYTES
        else:
            max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if _get_content_length(request) > max_bytes:
            return build_too_large_response()
        return get_response(request)

    return handle_request


def _get_content_length(request: HttpRequest) -> int:
    return int(request.META.get("CONTENT_LENGTH") or 0)
