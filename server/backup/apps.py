from django.apps import AppConfig


class BackupConfig(AppConfig):
    name = "backup"

    def ready(self) -> None:
        import backup.signals  # noqa: F401
