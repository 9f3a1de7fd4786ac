from tests.support.payloads import build_audio_block, build_folder, build_text_block, generate_id


def put_block(device, block):
    return device.put(f"/backup/blocks/{block['id']}", block)


def test_stores_a_block_after_its_file(device):
    block = build_audio_block(device.upload())

    response = put_block(device, block)

    assert response.json() == {"remoteId": block["id"], "revision": 1}
    assert device.pull()["records"][0]["data"] == block["data"]


def test_a_repeated_write_succeeds_again(device):
    block = build_text_block()
    put_block(device, block)

    assert put_block(device, block).json() == {"remoteId": block["id"], "revision": 1}


def test_refuses_a_block_before_its_file(device):
    file_id = generate_id()

    response = put_block(device, build_audio_block(file_id))

    assert (response.status_code, response.json()["code"]) == (409, "media_missing")
    assert response.json()["missingFileIds"] == [file_id]


def test_refuses_a_stale_write_with_the_current_record(device):
    block = build_text_block()
    put_block(device, block)

    response = put_block(device, build_text_block(id=block["id"]))

    assert (response.status_code, response.json()["code"]) == (409, "stale_revision")
    assert response.json()["current"] == device.pull()["records"][0]


def test_does_not_overwrite_the_block_of_another_account(device, other_account):
    block = build_text_block("mine")
    put_block(device, block)

    put_block(other_account, build_text_block("theirs", id=block["id"], baseRevision=1))

    assert device.pull()["records"][0]["data"] == block["data"]


def test_rejects_an_id_that_differs_from_the_path(device):
    response = device.put(f"/backup/blocks/{generate_id()}", build_text_block())

    assert (response.status_code, response.json()["field"]) == (400, "id")


def test_rejects_another_record_type(device):
    response = put_block(device, build_folder())

    assert (response.status_code, response.json()["field"]) == (400, "type")


def test_refuses_a_block_that_is_too_large(device, settings):
    settings.MAX_RECORD_BYTES = 1000

    response = put_block(device, build_text_block("a" * 1000))

    assert (response.status_code, response.json()["code"]) == (413, "record_too_large")
