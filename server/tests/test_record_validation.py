import json

import pytest

from tests.support.payloads import (
    TIMESTAMP,
    build_agenda_item,
    build_audio_block,
    build_block,
    build_class_entry,
    build_folder,
    build_image,
    build_text_block,
    generate_id,
)

FILE_ID = generate_id()
FILES = [{"id": FILE_ID, "mime": "image/jpeg", "sizeBytes": 10}]
SIZE = {"width": 64, "height": 48, "caption": "Board"}
PHOTO = {"kind": "photo", "fileId": FILE_ID, **SIZE}
VIDEO = {"kind": "video", "fileId": FILE_ID, "posterFileId": None, "durationSec": 1.5, **SIZE}
DRAWING = {
    "kind": "drawing",
    "strokesJson": json.dumps({"strokes": [[0.5, 1]] * 400_000}),
    "plain": "",
    "background": "photo",
    "backgroundFileId": FILE_ID,
    "renderFileId": None,
    **SIZE,
}
GRID = {
    "kind": "grid",
    "rows": 1,
    "cols": 3,
    "cellSize": "m",
    "cells": [["12", " +", ""]],
    "marks": [
        {
            "row": 0,
            "col": 1,
            "carry": "",
            "isCrossedOut": False,
            "hasBottomLine": True,
            "hasLeftLine": False,
        }
    ],
    "caption": None,
}

VALID_RECORDS = {
    "folder": build_folder(),
    "class": build_class_entry(),
    "agenda item": build_agenda_item(),
    "photo": build_block(PHOTO, FILES),
    "video": build_block(VIDEO, FILES),
    "audio": build_audio_block(FILE_ID),
    "4 MB drawing": build_block(DRAWING, FILES),
    "grid": build_block(GRID),
    "empty text": build_text_block(""),
    "surrounding whitespace": build_text_block("  indented\n"),
    "markup characters": build_text_block("3 < 5 && x > 2 </div> \\ \"'"),
    "NUL and a lone surrogate": build_text_block("a\0b\ud83d"),
    "name of 60 joined emoji": build_folder("👨‍👩‍👧‍👦" * 60),
}


@pytest.mark.parametrize("name", VALID_RECORDS)
def test_record_is_returned_as_it_was_sent(device, name):
    record = VALID_RECORDS[name]
    device.put_media(FILE_ID, build_image(), "image/jpeg")

    device.push(record)

    expected = {**record, "revision": 1, "ancestorWriteIds": []}
    del expected["baseRevision"]
    assert device.pull()["records"] == [expected]


def replace_data(record, **fields):
    return {**record, "data": record["data"] | fields}


@pytest.mark.parametrize(
    ("record", "expected_field"),
    [
        (build_folder(id="1"), "id"),
        (build_folder(writeId=1), "writeId"),
        (build_folder(type="note"), "type"),
        (build_folder(type=[]), "type"),
        (build_folder(updatedAt=2**63), "updatedAt"),
        (build_folder(purgedAt=TIMESTAMP), "data"),
        ({**build_folder(), "data": None}, "data"),
        (build_folder(name=None), "data.name"),
        (build_folder(name="a" * 10_001), "data.name"),
        (replace_data(build_folder(), color="#fff"), "data.color"),
        (replace_data(build_folder(), localPath="a.jpg"), "data.localPath"),
        (replace_data(build_class_entry(), number=0), "data.number"),
        (replace_data(build_class_entry(), date="2027-02-30"), "data.date"),
        (replace_data(build_agenda_item(), reminderOffsetMin=5), "data.reminderOffsetMin"),
        (replace_data(build_agenda_item(), reminderOffsetMin=""), "data.reminderOffsetMin"),
        (replace_data(build_text_block(), position="NaN"), "data.position"),
        (replace_data(build_text_block(), position=10**400), "data.position"),
        (build_block({"kind": "table"}), "data.content.kind"),
        (build_block({"kind": "text", "html": ""}), "data.content.plain"),
        (build_block(GRID | {"rows": 31}), "data.content.rows"),
        (build_block(GRID | {"cells": [["1", 2]]}), "data.content.cells.0.1"),
        (build_block(GRID | {"cells": [[""]] * 31}), "data.content.cells"),
        (build_block(PHOTO, []), "data.files"),
        (build_block(GRID, FILES), "data.files"),
    ],
)
def test_rejection_names_the_field(device, record, expected_field):
    (result,) = device.push(record)

    assert (result["code"], result["field"]) == ("invalid", expected_field)
    assert result["detail"].startswith(f"{expected_field}: ")


def test_unknown_schema_version_is_reported_before_its_fields(device):
    (result,) = device.push({"type": "folder", "id": generate_id(), "schemaVersion": 2})

    assert result["code"] == "unsupported_schema_version"
