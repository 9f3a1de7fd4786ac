from tests.support.payloads import build_folder, build_tombstone, generate_id


def get_used_bytes(device):
    return device.get("/backup/usage").json()["usedBytes"]


def test_reports_the_limits(device):
    assert device.get("/backup/usage").json() == {
        "usedBytes": 0,
        "limitBytes": 20 * 1024**3,
        "maxFileBytes": 2 * 1024**3,
        "maxRecordBytes": 16 * 1024**2,
        "maxBatchBytes": 32 * 1024**2,
    }


def test_counts_files_and_the_full_size_of_unfinished_uploads(device):
    device.upload(b"0123456789")
    device.put_chunk(generate_id(), b"0", start=0, file_bytes=100)

    assert get_used_bytes(device) == 110


def test_counts_a_record_until_it_is_purged(device):
    folder = build_folder("Maths")
    device.push(folder)
    assert get_used_bytes(device) == 73

    device.push(build_tombstone(folder, base_revision=1))
    assert get_used_bytes(device) == 0


def test_does_not_count_another_account(device, other_account):
    other_account.upload()
    other_account.push(build_folder())

    assert get_used_bytes(device) == 0
