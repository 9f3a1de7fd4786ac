"""Schemathesis sends valid and invalid requests, derived from openapi.yaml, to a real process."""

import pytest
import schemathesis

from backup.models import MIME_TYPES
from tests.support.payloads import (
    build_agenda_item,
    build_audio_block,
    build_class_entry,
    build_folder,
    build_image,
    build_tombstone,
    generate_id,
)
from tests.support.processes import SERVER_DIRECTORY, TIMEOUT_SECONDS

IMAGE_ID = "0194f1c3-0b6e-7a45-8d21-c4e9a7f3b508"
CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]

schemathesis.serializer.alias(
    [mime for mime in MIME_TYPES if not mime.startswith("image/")], "application/octet-stream"
)
config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "suppress-health-check": ["all"],
        "request-timeout": TIMEOUT_SECONDS,
        "generation": {"mode": "all", "max-examples": 30, "database": "none"},
        "checks": {"enabled": False, **{name: {"enabled": True} for name in CHECK_NAMES}},
        # With a generated id these two would return nothing but 404.
        "operations": [
            {"include-operation-id": operation_id, "parameters": {"path.id": IMAGE_ID}}
            for operation_id in ["downloadMedia", "downloadThumbnail"]
        ],
    }
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml", config=config)


@pytest.fixture
def token(api, device):
    """The token of an account that holds an image and a record of each type."""
    with device.connect_http(api) as client:
        headers = {"Content-Type": "image/jpeg"}
        client.put(f"/backup/media/{IMAGE_ID}", content=build_image(), headers=headers)
    device.push(
        build_folder(),
        build_class_entry(),
        build_agenda_item(),
        build_audio_block(IMAGE_ID),
        build_tombstone(build_folder(), base_revision=None),
    )
    return device.token


@schema.parametrize()
def test_responses_match_the_schema(case, api, token):
    case.call_and_validate(base_url=api.url, headers={"Authorization": f"Bearer {token}"})


def test_every_write_result_matches_the_schema(api, device):
    folder = build_folder()
    device.push(folder)
    records = [build_folder(), build_folder(id=folder["id"]), build_audio_block(generate_id()), {}]
    case = schema["/backup/changes"]["POST"].Case(
        body={"records": records}, media_type="application/json"
    )

    response = case.call_and_validate(
        base_url=api.url, headers={"Authorization": f"Bearer {device.token}"}
    )

    statuses = [result["status"] for result in response.json()["results"]]
    assert statuses == ["accepted", "stale_revision", "media_missing", "rejected"]
