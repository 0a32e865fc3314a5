import codecs
import csv
from collections.abc import Iterable, Iterator, Sequence
from io import StringIO
from itertools import islice

from django.http import StreamingHttpResponse

ROWS_PER_CHUNK = 500
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

Row = Sequence[object]


def build_csv_response(rows: Iterable[Row], file_name: str) -> StreamingHttpResponse:
    return StreamingHttpResponse(
        _encode_rows(iter(rows)),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )


def _encode_rows(rows: Iterator[Row]) -> Iterator[bytes]:
    # Without the byte order mark, Excel does not read the file as UTF-8.
    yield codecs.BOM_UTF8
    while chunk := list(islice(rows, ROWS_PER_CHUNK)):
        buffer = StringIO()
        # Quoting all text also protects a spreadsheet that splits cells on semicolons.
        writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerows([_escape_formula(cell) for cell in row] for row in chunk)
        yield buffer.getvalue().encode()


def _escape_formula(cell: object) -> object:
    is_formula = isinstance(cell, str) and cell.lstrip(" ").startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell
