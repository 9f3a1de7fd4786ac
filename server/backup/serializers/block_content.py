"""The six kinds of block content. They mirror src/types/blockContent.ts."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from backup.serializers.fields import (
    BoundedListField,
    ClosedSerializer,
    IdField,
    NumberField,
    ShortTextField,
    TextField,
    UnionField,
)
from core.openapi import describe_union

MAX_GRID_DIMENSION = 30
MAX_AUDIO_LIST_LENGTH = 50_000
FILE_ID_FIELD_NAMES = ["fileId", "posterFileId", "backgroundFileId", "renderFileId"]


class TextContentSerializer(ClosedSerializer):
    kind = serializers.ChoiceField(["text"])
    html = TextField()
    plain = TextField()


class PhotoContentSerializer(ClosedSerializer):
    kind = serializers.ChoiceField(["photo"])
    fileId = IdField()
    width = NumberField(min_value=0)
    height = NumberField(min_value=0)
    caption = ShortTextField(allow_null=True)


class VideoContentSerializer(ClosedSerializer):
    kind = serializers.ChoiceField(["video"])
    fileId = IdField()
    posterFileId = IdField(allow_null=True)
    durationSec = NumberField(min_value=0)
    width = NumberField(min_value=0, allow_null=True)
    height = NumberField(min_value=0, allow_null=True)
    caption = ShortTextField(allow_null=True)


class AudioContentSerializer(ClosedSerializer):
    kind = serializers.ChoiceField(["audio"])
    fileId = IdField()
    durationSec = NumberField(min_value=0)
    levels = BoundedListField(
        child=NumberField(min_value=0, max_value=100), max_length=MAX_AUDIO_LIST_LENGTH
    )
    bookmarksMs = BoundedListField(child=NumberField(min_value=0), max_length=MAX_AUDIO_LIST_LENGTH)
    caption = ShortTextField(allow_null=True)


class DrawingContentSerializer(ClosedSerializer):
    kind = serializers.ChoiceField(["drawing"])
    strokesJson = TextField(help_text="Opaque to the server.")
    plain = TextField()
    background = serializers.ChoiceField(["blank", "grid", "photo"])
    backgroundFileId = IdField(allow_null=True)
    renderFileId = IdField(allow_null=True)
    width = NumberField(min_value=0)
    height = NumberField(min_value=0)
    caption = ShortTextField(allow_null=True)


class GridMarkSerializer(ClosedSerializer):
    row = serializers.IntegerField(min_value=0, max_value=MAX_GRID_DIMENSION - 1)
    col = serializers.IntegerField(min_value=0, max_value=MAX_GRID_DIMENSION - 1)
    carry = ShortTextField()
    isCrossedOut = serializers.BooleanField()
    hasBottomLine = serializers.BooleanField()
    hasLeftLine = serializers.BooleanField()


class GridContentSerializer(ClosedSerializer):
    kind = serializers.ChoiceField(["grid"])
    rows = serializers.IntegerField(min_value=1, max_value=MAX_GRID_DIMENSION)
    cols = serializers.IntegerField(min_value=1, max_value=MAX_GRID_DIMENSION)
    cellSize = serializers.ChoiceField(["s", "m", "l"])
    cells = BoundedListField(
        child=BoundedListField(child=ShortTextField(), max_length=MAX_GRID_DIMENSION),
        max_length=MAX_GRID_DIMENSION,
    )
    marks = BoundedListField(child=GridMarkSerializer(), max_length=MAX_GRID_DIMENSION**2)
    caption = ShortTextField(allow_null=True)


CONTENT_SERIALIZERS: dict[str, type[serializers.Serializer]] = {
    "text": TextContentSerializer,
    "photo": PhotoContentSerializer,
    "video": VideoContentSerializer,
    "audio": AudioContentSerializer,
    "drawing": DrawingContentSerializer,
    "grid": GridContentSerializer,
}


@extend_schema_field(describe_union("BlockContent", "kind", CONTENT_SERIALIZERS))
class BlockContentField(UnionField):
    discriminator = "kind"
    serializer_classes = CONTENT_SERIALIZERS


def get_referenced_file_ids(content: dict[str, Any]) -> set[object]:
    return {content.get(name) for name in FILE_ID_FIELD_NAMES} - {None}
