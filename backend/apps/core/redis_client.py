from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry


@cache
def get_redis_client(url: str) -> Redis:
    """Return a shared client that fails fast. The one retry replaces a stale connection."""
    return Redis.from_url(
        url, socket_connect_timeout=1, socket_timeout=1, retry=Retry(NoBackoff(), retries=1)
    )
