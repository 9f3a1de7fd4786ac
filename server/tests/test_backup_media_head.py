from tests.support.payloads import generate_id


def test_reports_the_bytes_received_so_far(device):
    file_id = generate_id()
    device.put_chunk(file_id, b"0123", start=0, file_bytes=10)

    response = device.head(f"/backup/media/{file_id}")

    assert (response["Upload-Offset"], response["Upload-Length"]) == ("4", "10")


def test_an_upload_that_has_not_started_is_not_found(device):
    assert device.head(f"/backup/media/{generate_id()}").status_code == 404


def test_the_file_of_another_account_is_not_found(device, other_account):
    assert device.head(f"/backup/media/{other_account.upload()}").status_code == 404
