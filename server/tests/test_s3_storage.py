"""Two API processes that share only PostgreSQL, Redis and a local S3-compatible server."""

import os
from types import SimpleNamespace

import boto3
import pytest

from backup.models import PendingErasure
from tests.support.payloads import build_chunk_headers, build_image, generate_id
from tests.support.processes import run_api, run_s3_server, run_worker, wait_until

BUCKET_NAME = "pauta"


@pytest.fixture(scope="module")
def deployment(django_db_setup, tmp_path_factory):
    directory = tmp_path_factory.mktemp("s3")
    with run_s3_server(directory) as s3_server:
        session = boto3.Session("access-key", "secret-key", region_name="us-east-1")
        bucket = session.resource("s3", endpoint_url=s3_server.url).create_bucket(
            Bucket=BUCKET_NAME
        )
        environment = {
            "S3_BUCKET": BUCKET_NAME,
            "AWS_ENDPOINT_URL": s3_server.url,
            "AWS_ACCESS_KEY_ID": "access-key",
            "AWS_SECRET_ACCESS_KEY": "secret-key",
            "AWS_DEFAULT_REGION": "us-east-1",
            "AWS_EC2_METADATA_DISABLED": "true",
            "MEDIA_ROOT": str(directory / "media"),
            "REDIS_KEY_PREFIX": f"{os.environ['REDIS_KEY_PREFIX']}-s3",
        }
        with (
            run_worker(environment, directory),
            run_api(environment, directory) as first_api,
            run_api(environment, directory) as second_api,
        ):
            yield SimpleNamespace(
                apis=(first_api, second_api), bucket=bucket, media_directory=directory / "media"
            )


@pytest.fixture
def clients(deployment, device):
    first_api, second_api = deployment.apis
    with device.connect_http(first_api) as first, device.connect_http(second_api) as second:
        yield first, second


def test_an_upload_continues_on_another_process(deployment, clients):
    path = f"/backup/media/{generate_id()}"
    content = os.urandom(10_000_000)

    for client, (start, stop) in zip(clients, [(0, 1000), (1000, len(content))], strict=True):
        headers = build_chunk_headers(content[start:stop], start, len(content))
        client.put(
            path, content=content[start:stop], headers=headers | {"Content-Type": "video/mp4"}
        )

    assert clients[0].get(path).content == content
    assert clients[0].get(path, headers={"Range": "bytes=990-1009"}).content == content[990:1010]
    assert not deployment.media_directory.exists()


def test_serves_a_thumbnail(clients):
    path = f"/backup/media/{generate_id()}"
    clients[0].put(path, content=build_image("PNG"), headers={"Content-Type": "image/png"})

    response = clients[1].get(f"{path}/thumbnail")

    assert (response.status_code, response.content[:2]) == (200, b"\xff\xd8")


def test_account_deletion_erases_its_objects(deployment, clients, device):
    objects = deployment.bucket.objects.filter(Prefix=str(device.device_session.user_id))
    path = f"/backup/media/{generate_id()}"
    clients[0].put(path, content=b"recording", headers={"Content-Type": "audio/mp4"})
    assert len(list(objects)) == 1

    clients[1].delete("/account")
    wait_until(lambda: not PendingErasure.objects.exists())

    assert list(objects) == []
