from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 10


class DepthLimitedJSONParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = super().parse(stream, media_type, parser_context)
            is_too_deep = _measure_depth(data) > MAX_JSON_DEPTH
        except RecursionError:
            is_too_deep = True
        if is_too_deep:
            raise ParseError(f"JSON depth exceeds {MAX_JSON_DEPTH}")
        return data


def _measure_depth(value: Any) -> int:
    if isinstance(value, dict):
        value = list(value.values())
    if not isinstance(value, list):
        return 0
    return 1 + max(map(_measure_depth, value), default=0)
