from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Create the database named in DATABASE_URL if it does not exist."
    requires_system_checks = []

    def handle(self, *args: object, **options: object) -> None:
        name = connection.settings_dict["NAME"]
        parameters: dict[str, Any] = connection.get_connection_params() | {"dbname": "postgres"}
        try:
            with psycopg.connect(**parameters, autocommit=True) as server:
                query = "SELECT 1 FROM pg_database WHERE datname = %s"
                if server.execute(query, [name]).fetchone() is None:
                    server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
                    self.stdout.write(f"Created database {name}.")
        except psycopg.Error as error:
            raise CommandError(f"PostgreSQL could not create database {name}: {error}") from error
