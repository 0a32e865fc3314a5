from django.db import connection


def dump_database():
    """Return every stored row as text, as `pg_dump` would."""
    lines = []
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f'SELECT stored_row::text FROM "{table}" AS stored_row')
            lines += [line for (line,) in cursor]
    return "\n".join(lines)
