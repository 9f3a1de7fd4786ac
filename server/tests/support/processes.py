"""Runs the server's own processes, and the services that they talk to, on free loopback ports."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import psutil
import redis

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
TIMEOUT_SECONDS = 90


@dataclass
class Service:
    process: subprocess.Popen
    log_path: Path
    port: int | None = None

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"


def wait_until(get_value):
    """Return the first truthy result of get_value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value} returned no truthy value in {TIMEOUT_SECONDS} s")
        time.sleep(0.05)
    return value


def get_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(service):
    if service.process.poll() is not None:
        raise RuntimeError(f"The process exited:\n{service.log_path.read_text()}")
    connections = psutil.Process(service.process.pid).net_connections()
    return any(
        connection.laddr.port == service.port and connection.status == psutil.CONN_LISTEN
        for connection in connections
    )


def build_process_environment(environment):
    return os.environ | {"DJANGO_SETTINGS_MODULE": "config.settings"} | environment


def run_management_command(arguments, environment):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_process_environment(environment),
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@contextmanager
def run_module(arguments, environment, log_path, port=None):
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-u", "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=build_process_environment(environment),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    service = Service(process, log_path, port)
    try:
        if port is not None:
            wait_until(lambda: is_listening(service))
        yield service
    finally:
        process.terminate()
        try:
            process.wait(TIMEOUT_SECONDS)
        finally:
            process.kill()


def run_api(environment, log_directory):
    port = get_free_port()
    arguments = ["uvicorn", "config.asgi:application", "--port", str(port), "--lifespan", "off"]
    # A longer keep-alive than httpx's, so that the server never closes a connection being reused.
    arguments += ["--host", "127.0.0.1", "--workers", "1", "--timeout-keep-alive", "75"]
    return run_module(arguments, environment, log_directory / f"api-{port}.log", port)


def run_worker(environment, log_directory):
    arguments = ["celery", "-A", "config", "worker", "--concurrency", "1", "--loglevel", "info"]
    arguments += ["--without-mingle", "--without-gossip"]
    return run_module(arguments, environment, log_directory / "worker.log")


def run_s3_server(log_directory):
    port = get_free_port()
    arguments = ["moto.server", "--host", "127.0.0.1", "--port", str(port)]
    return run_module(arguments, {}, log_directory / "s3.log", port)


def delete_redis_keys(environment):
    with redis.Redis.from_url(environment["REDIS_URL"]) as client:
        for key in client.scan_iter(f"{environment['REDIS_KEY_PREFIX']}*"):
            client.delete(key)
