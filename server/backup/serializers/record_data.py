"""The `data` of each record type. They mirror src/types/records.ts."""

from typing import Any

from rest_framework import serializers

from backup.models import MIME_TYPES
from backup.serializers.block_content import (
    FILE_ID_FIELD_NAMES,
    BlockContentField,
    get_referenced_file_ids,
)
from backup.serializers.fields import (
    BoundedListField,
    ClosedSerializer,
    IdField,
    NumberField,
    SafeIntegerField,
    ShortTextField,
)


class FolderDataSerializer(ClosedSerializer):
    name = ShortTextField()
    color = serializers.ChoiceField(
        ["blue", "teal", "green", "amber", "red", "pink", "purple", "slate"]
    )
    speechLanguage = serializers.ChoiceField(["en", "es"], allow_null=True)
    teacherLabel = ShortTextField(allow_null=True)


class ClassEntryDataSerializer(ClosedSerializer):
    folderId = IdField()
    number = SafeIntegerField(min_value=1)
    date = serializers.DateField()
    title = ShortTextField(allow_null=True)


class BlockFileSerializer(ClosedSerializer):
    id = IdField()
    mime = serializers.ChoiceField(MIME_TYPES)
    sizeBytes = SafeIntegerField(min_value=0)


class BlockDataSerializer(ClosedSerializer):
    classId = IdField()
    section = serializers.ChoiceField(["general", "summaries", "homework", "teacher"])
    position = NumberField()
    authorRole = serializers.ChoiceField(["student", "teacher"])
    teacherLabel = ShortTextField(allow_null=True)
    contentVersion = IdField()
    conflictOfId = IdField(allow_null=True)
    content = BlockContentField()
    files = BoundedListField(
        child=BlockFileSerializer(),
        max_length=len(FILE_ID_FIELD_NAMES),
        help_text="Exactly the files that `content` references.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if {file["id"] for file in attrs["files"]} != get_referenced_file_ids(attrs["content"]):
            message = "Must list exactly the files that content references."
            raise serializers.ValidationError({"files": [message]})
        return attrs


class AgendaItemDataSerializer(ClosedSerializer):
    folderId = IdField()
    classId = IdField(allow_null=True)
    title = ShortTextField()
    dueAt = SafeIntegerField()
    reminderOffsetMin = serializers.ChoiceField([0, 15, 60, 1440], allow_null=True)
    status = serializers.ChoiceField(["pending", "done"])
    completedAt = SafeIntegerField(allow_null=True)
