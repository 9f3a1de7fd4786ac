"""The /backup/live WebSocket. Its messages are hints: a device that misses one loses nothing."""

import asyncio
import logging
import uuid
from typing import Any

from asgiref.sync import async_to_sync
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from channels.layers import channel_layers
from django.db import OperationalError
from redis.exceptions import RedisError

from accounts.models import DeviceSession
from accounts.sessions import InvalidTokenError, get_session
from backup.notebooks import get_notebook
from backup.records.cursors import find_cursor

logger = logging.getLogger(__name__)

SUBPROTOCOL = "pauta.v1"
BEARER_PREFIX = "bearer."
CLOSE_UNAUTHORIZED = 4401
CLOSE_TRY_AGAIN_LATER = 1013
PUBLISH_TIMEOUT_SECONDS = 1


def get_group_name(user_id: uuid.UUID) -> str:
    return f"account.{user_id}"


@async_to_sync
async def publish_event(user_id: uuid.UUID, event: dict[str, str]) -> None:
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers["default"].group_send(get_group_name(user_id), event)
    except (RedisError, OSError) as error:
        logger.warning("Could not publish %s: %r", event["type"], error)


def announce_revision(author: DeviceSession, cursor: str) -> None:
    event = {"type": "revision.created", "cursor": cursor, "session_id": str(author.id)}
    publish_event(author.user_id, event)


def announce_account_deletion(user_id: uuid.UUID) -> None:
    publish_event(user_id, {"type": "account.deleted"})


def get_latest_cursor(user_id: uuid.UUID) -> str:
    return find_cursor(user_id, get_notebook(user_id).last_revision)


class LiveConsumer(AsyncJsonWebsocketConsumer):
    """Takes the token as a subprotocol, the one header that a browser's WebSocket can set.

    No cookie is involved, so the Origin header needs no check.
    """

    session: DeviceSession

    async def connect(self) -> None:
        subprotocols = self.scope["subprotocols"]
        # A client can read a close code only after the handshake has succeeded.
        await self.accept(SUBPROTOCOL if SUBPROTOCOL in subprotocols else None)
        tokens = [name for name in subprotocols if name.startswith(BEARER_PREFIX)]
        self.token = "".join(tokens[:1]).removeprefix(BEARER_PREFIX)
        try:
            self.session = await database_sync_to_async(get_session)(self.token)
            group_name = get_group_name(self.session.user_id)
            await self.channel_layer.group_add(group_name, self.channel_name)
            # Channels leaves these groups on disconnect.
            self.groups = [group_name]
            await self.send_cursor(
                await database_sync_to_async(get_latest_cursor)(self.session.user_id)
            )
        except InvalidTokenError:
            await self.close(CLOSE_UNAUTHORIZED)

    async def __call__(
        self, scope: Any, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (RedisError, OperationalError) as error:
            logger.warning("Closing a live connection: %r", error)
            await self.close(CLOSE_TRY_AGAIN_LATER)

    async def receive(self, *args: object, **kwargs: object) -> None:
        """Ignore the client's messages."""

    async def revision_created(self, event: dict[str, str]) -> None:
        if event["session_id"] == str(self.session.id):
            return
        try:
            # The token may have expired or been revoked since the handshake.
            await database_sync_to_async(get_session)(self.token)
        except InvalidTokenError:
            await self.close(CLOSE_UNAUTHORIZED)
        else:
            await self.send_cursor(event["cursor"])

    async def account_deleted(self, event: dict[str, str]) -> None:
        await self.close(CLOSE_UNAUTHORIZED)

    async def send_cursor(self, cursor: str) -> None:
        await self.send_json({"type": "revision", "cursor": cursor})
