"""Fields that keep a value exactly as it was sent, where DRF's own would trim or coerce it."""

import sys
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

MAX_SAFE_INTEGER = 2**53 - 1

# The app limits names, titles, captions and cells in grapheme clusters, and one cluster can have
# many code points. This limit is in code points.
MAX_SHORT_TEXT_LENGTH = 10_000


@extend_schema_field(str)
class TextField(serializers.Field):
    """Any string, including an empty one and one with NUL or a lone surrogate."""

    default_error_messages = {"invalid": "Must be a string."}

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return data


@extend_schema_field({"type": "string", "maxLength": MAX_SHORT_TEXT_LENGTH})
class ShortTextField(TextField):
    default_error_messages = {"max_length": f"Must be at most {MAX_SHORT_TEXT_LENGTH} characters."}

    def to_internal_value(self, data: object) -> str:
        text = super().to_internal_value(data)
        if len(text) > MAX_SHORT_TEXT_LENGTH:
            self.fail("max_length")
        return text


class NumberField(serializers.FloatField):
    """A finite JSON number. An integer stays an integer."""

    def to_internal_value(self, data: Any) -> float:
        # NaN fails every comparison.
        if type(data) not in (int, float) or not abs(data) <= sys.float_info.max:
            self.fail("invalid")
        number: float = data
        return number


class SafeIntegerField(serializers.IntegerField):
    """An integer that JavaScript represents exactly."""

    def __init__(self, min_value: int = -MAX_SAFE_INTEGER, **options: Any) -> None:
        super().__init__(min_value=min_value, max_value=MAX_SAFE_INTEGER, **options)


class IdField(serializers.UUIDField):
    def run_validation(self, data: object = serializers.empty) -> Any:
        # UUIDField would convert an integer or a boolean.
        if isinstance(data, int):
            self.fail("invalid")
        return super().run_validation(data)


class BoundedListField(serializers.ListField):
    """Checks max_length before the items, so that an oversized list is refused quickly."""

    def to_internal_value(self, data: list[Any]) -> list[Any]:
        if isinstance(data, list) and self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)


class ClosedSerializer(serializers.Serializer):
    # Refuses an unknown field. Dropping it would report a backup that lacks some of the data.
    # (A docstring would become the OpenAPI description of every subclass.)

    def to_internal_value(self, data: object) -> dict[str, Any]:
        values: dict[str, Any] = super().to_internal_value(data)
        if isinstance(data, dict) and (unknown_names := data.keys() - self.fields.keys()):
            raise serializers.ValidationError({min(unknown_names): ["Unknown field."]})
        return values


class UnionField(serializers.Field):
    """An object, validated by the serializer that the value of its discriminator selects."""

    discriminator: str
    serializer_classes: dict[str, type[serializers.Serializer]]
    default_error_messages = {"invalid": "Must be an object."}

    def __init__(self) -> None:
        super().__init__()
        # Building a serializer's fields costs more than validating, so a batch reuses them.
        self.serializers = {name: cls() for name, cls in self.serializer_classes.items()}

    def to_internal_value(self, data: object) -> dict[str, Any]:
        if not isinstance(data, dict):
            self.fail("invalid")
        name = data.get(self.discriminator)
        if not isinstance(name, str) or name not in self.serializers:
            message = f"Must be one of {', '.join(self.serializers)}."
            raise serializers.ValidationError({self.discriminator: [message]})
        values: dict[str, Any] = self.serializers[name].run_validation(data)
        return values
