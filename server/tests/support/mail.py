import email
import email.policy
import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.processes import TIMEOUT_SECONDS, get_free_port, wait_until


def extract_code(body):
    return re.search(r"\b[0-9]{6}\b", body)[0]


class Inbox:
    """An SMTP handler that keeps each message, after refusing the first `failure_count`."""

    def __init__(self, port):
        self.url = f"smtp://127.0.0.1:{port}"
        self.messages = {}
        self.failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.failure_count > 0:
            self.failure_count -= 1
            return "451 Try again later"
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages[envelope.rcpt_tos[0]] = message
        return "250 OK"

    def wait_for_message(self, address):
        wait_until(lambda: address in self.messages)
        return self.messages.pop(address)

    def wait_for_code(self, address):
        return extract_code(self.wait_for_message(address).get_content())


@contextmanager
def run_smtp_server():
    port = get_free_port()
    inbox = Inbox(port)
    controller = Controller(inbox, "127.0.0.1", port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
