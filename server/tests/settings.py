"""The production settings, with a database and a Redis key prefix unique to this process."""

import os

from tests.support.environment import build_isolated_environment

os.environ.update(build_isolated_environment())

from config.settings import *  # noqa: F403
from config.settings import DATABASES

# For the pytest process only. test_worker.py covers the real worker.
CELERY_TASK_ALWAYS_EAGER = True

DATABASES["default"]["TEST"] = {"NAME": DATABASES["default"]["NAME"]}
