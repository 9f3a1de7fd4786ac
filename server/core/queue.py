import logging

from celery import Task
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_task(task: Task, *args: object) -> bool:
    """Enqueue task and return True, or return False if the broker is unreachable."""
    try:
        task.delay(*args)
    except OperationalError as error:
        logger.warning("Could not enqueue %s: %s", task.name, error)
        return False
    return True
