from django.db import migrations

CREATE_TRIGGER_FUNCTION = """
CREATE OR REPLACE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME
        USING ERRCODE = 'integrity_constraint_violation';
END $$
"""


def make_append_only(table: str) -> migrations.RunSQL:
    """Return a migration operation after which PostgreSQL rejects UPDATE and DELETE on `table`."""
    return migrations.RunSQL(
        sql=[
            CREATE_TRIGGER_FUNCTION,
            f"CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON {table} "
            "FOR EACH ROW EXECUTE FUNCTION reject_row_change()",
        ],
        reverse_sql=f"DROP TRIGGER append_only ON {table}",
    )
