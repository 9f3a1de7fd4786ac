"""Request bodies and headers, as the app sends them."""

import base64
import hashlib
import io
import uuid

from PIL import Image

TIMESTAMP = 1_799_578_800_000


def generate_id():
    return str(uuid.uuid4())


def build_record(record_type, data, **envelope):
    return {
        "type": record_type,
        "id": generate_id(),
        "schemaVersion": 1,
        "writeId": generate_id(),
        "baseRevision": None,
        "createdAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
        "deletedAt": None,
        "purgedAt": None,
        "data": data,
        **envelope,
    }


def build_folder(name="Maths", **envelope):
    data = {"name": name, "color": "blue", "speechLanguage": None, "teacherLabel": None}
    return build_record("folder", data, **envelope)


def build_class_entry():
    data = {"folderId": generate_id(), "number": 3, "date": "2027-01-10", "title": None}
    return build_record("classEntry", data)


def build_agenda_item():
    data = {
        "folderId": generate_id(),
        "classId": None,
        "title": "Exercises 1 to 5",
        "dueAt": TIMESTAMP,
        "reminderOffsetMin": 0,
        "status": "pending",
        "completedAt": None,
    }
    return build_record("agendaItem", data)


def build_block(content, files=(), **envelope):
    data = {
        "classId": generate_id(),
        "section": "general",
        "position": 1024.5,
        "authorRole": "student",
        "teacherLabel": None,
        "contentVersion": generate_id(),
        "conflictOfId": None,
        "content": content,
        "files": list(files),
    }
    return build_record("block", data, **envelope)


def build_text_block(text="Fractions", **envelope):
    return build_block({"kind": "text", "html": f"<p>{text}</p>", "plain": text}, **envelope)


def build_audio_block(file_id, **envelope):
    content = {
        "kind": "audio",
        "fileId": file_id,
        "durationSec": 20,
        "levels": [0, 55, 100],
        "bookmarksMs": [1500],
        "caption": None,
    }
    return build_block(content, [{"id": file_id, "mime": "audio/mp4", "sizeBytes": 10}], **envelope)


def build_tombstone(record, base_revision):
    return build_record(
        record["type"],
        None,
        id=record["id"],
        baseRevision=base_revision,
        deletedAt=TIMESTAMP,
        purgedAt=TIMESTAMP,
    )


def build_image(image_format="JPEG", size=(64, 48), mode="RGB", color="red", **save_options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_chunk_headers(chunk, start, file_bytes):
    digest = base64.b64encode(hashlib.sha256(chunk).digest()).decode()
    return {
        "Content-Range": f"bytes {start}-{start + len(chunk) - 1}/{file_bytes}",
        "Content-Digest": f"sha-256=:{digest}:",
    }
