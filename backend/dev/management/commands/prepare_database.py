from typing import Any
from urllib.parse import urlsplit

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from psycopg import sql
from redis import RedisError

from apps.core.redis_client import get_redis_client
from config.environment import read_required

CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="drop the database first")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        try:
            get_redis_client(settings.REDIS_URL).ping()
        except RedisError as error:
            raise build_connection_error("Redis", "REDIS_URL", error) from None
        try:
            create_database(str(settings.DATABASES["default"]["NAME"]), reset=reset)
        except psycopg.Error as error:
            raise build_connection_error("PostgreSQL", "DATABASE_URL", error) from None
        call_command("migrate", verbosity=0)


def create_database(name: str, *, reset: bool) -> None:
    with psycopg.connect(
        read_required("DATABASE_URL"),
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        identifier = sql.Identifier(name)
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def build_connection_error(service: str, variable: str, error: Exception) -> CommandError:
    url = urlsplit(read_required(variable))
    address = url._replace(netloc=url.netloc.rpartition("@")[2]).geturl()
    return CommandError(
        f"Cannot use {service} at {address}. Start it, or set {variable} in backend/.env. "
        f"({str(error).splitlines()[0]})"
    )
