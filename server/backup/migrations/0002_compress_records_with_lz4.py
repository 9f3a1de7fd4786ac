from django.db import migrations

# lz4 compresses notes faster than the default, pglz. A PostgreSQL built without it keeps pglz.
USE_LZ4 = """
DO $$ BEGIN
    ALTER TABLE backup_record ALTER data_json SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$
"""


class Migration(migrations.Migration):
    dependencies = [("backup", "0001_initial")]

    operations = [migrations.RunSQL([USE_LZ4], reverse_sql=migrations.RunSQL.noop)]
