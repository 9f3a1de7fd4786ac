"""A closed WebSocket cancels its receive call, and the server cannot stop until that call ends."""

import asyncio

from channels.layers import channel_layers

MAX_ITERATION_COUNT = 60
TIMEOUT_SECONDS = 5


async def check_receive_is_cancelled(iteration_count):
    layer = channel_layers.make_backend("default")
    task = asyncio.create_task(layer.receive(await layer.new_channel()))
    for _ in range(iteration_count):
        await asyncio.sleep(0)

    task.cancel()
    await asyncio.wait([task], timeout=TIMEOUT_SECONDS)
    return task.cancelled()


def test_receive_can_be_cancelled_at_any_event_loop_iteration():
    for iteration_count in range(MAX_ITERATION_COUNT):
        assert asyncio.run(check_receive_is_cancelled(iteration_count)), f"{iteration_count=}"
