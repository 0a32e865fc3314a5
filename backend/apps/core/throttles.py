import logging
import time
from typing import TYPE_CHECKING

from django.conf import settings
from redis import RedisError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.core.redis_client import get_redis_client

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class FixedWindowThrottle(BaseThrottle):
    """Counts per user, or per address when signed out. Unlike DRF's, the count is atomic."""

    scope: str

    def allow_request(self, request: Request, view: "APIView") -> bool:
        limit, window_seconds = settings.RATE_LIMITS[self.scope]
        identity = request.user.pk or self.get_ident(request)
        key = f"throttle:{self.scope}:{identity}:{int(time.time() // window_seconds)}"
        pipeline = get_redis_client(settings.REDIS_URL).pipeline()
        pipeline.incr(key)
        pipeline.expire(key, window_seconds)
        try:
            request_count: int = pipeline.execute()[0]
        except RedisError:
            # A Redis outage must not stop repayments. Per-contact limits are in PostgreSQL.
            logger.warning("Rate limit scope=%s skipped: Redis is unreachable", self.scope)
            return True
        return request_count <= limit

    def wait(self) -> float:
        _, window_seconds = settings.RATE_LIMITS[self.scope]
        return window_seconds - time.time() % window_seconds


class CodeRequestThrottle(FixedWindowThrottle):
    scope = "code_request"


class CodeCheckThrottle(FixedWindowThrottle):
    scope = "code_check"


class WriteThrottle(FixedWindowThrottle):
    scope = "write"

    def allow_request(self, request: Request, view: "APIView") -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)
