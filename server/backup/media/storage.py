"""Object operations on the configured storage, local or S3."""

import logging
import uuid
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from boto3.exceptions import Boto3Error
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from backup.models import MediaPart
from core.errors import UnavailableError

logger = logging.getLogger(__name__)

READ_BLOCK_BYTES = 1024**2

Result = TypeVar("Result")

# django-storages builds an S3 client for each thread, and under ASGI each request has a new
# thread. These long-lived threads keep their clients and connections.
executor = ThreadPoolExecutor(max_workers=16, thread_name_prefix="storage")


def run_operation(operation: Callable[..., Result], *args: object) -> Result:
    try:
        return executor.submit(operation, *args).result()
    except (OSError, Boto3Error, BotoCoreError, ClientError) as error:
        logger.error("Storage operation failed: %r", error)
        raise UnavailableError("file storage") from error


def save_object(directory: str, content: bytes) -> str:
    """Store content under a new random name, since S3 would overwrite an existing one."""
    name = f"{directory}/{uuid.uuid4().hex}"
    return run_operation(default_storage.save, name, ContentFile(content))


def delete_object(name: str) -> None:
    run_operation(default_storage.delete, name)


def read_object(name: str) -> bytes:
    def read_whole_object() -> bytes:
        with default_storage.open(name) as file:
            content: bytes = file.read()
        return content

    return run_operation(read_whole_object)


def read_range(parts: Iterable[MediaPart], byte_range: range) -> Iterator[bytes]:
    """Yield the bytes of a file in byte_range, one block at a time."""
    for part in parts:
        position = max(part.start, byte_range.start)
        stop = min(part.stop, byte_range.stop)
        if position >= stop:
            continue
        with run_operation(default_storage.open, part.object_name) as file:
            # On S3 the first access to the file downloads the object.
            run_operation(lambda offset: file.seek(offset), position - part.start)
            for block_start in range(position, stop, READ_BLOCK_BYTES):
                yield file.read(min(READ_BLOCK_BYTES, stop - block_start))


def erase_directory(directory: str) -> None:
    run_operation(delete_recursively, directory)


def delete_recursively(directory: str) -> None:
    try:
        subdirectory_names, object_names = default_storage.listdir(directory)
    except FileNotFoundError:
        return
    for name in subdirectory_names:
        delete_recursively(f"{directory}/{name}")
    for name in object_names:
        default_storage.delete(f"{directory}/{name}")
    default_storage.delete(directory)
