from collections.abc import Mapping
from typing import Any

from drf_spectacular.utils import OpenApiResponse, PolymorphicProxySerializer
from rest_framework import serializers

Endpoint = tuple[str, str, str, Any]

ERROR_DESCRIPTIONS = {
    400: "Malformed input.",
    401: "The credentials are missing, invalid, expired or revoked.",
    404: "The account has no such resource.",
    409: "The request conflicts with the stored state.",
    411: "The request has a body but no Content-Length.",
    413: "A size limit was exceeded.",
    415: "The Content-Type is not supported.",
    416: "The range starts past the end of the file.",
    429: "A rate limit was exceeded. Retry-After gives the delay in seconds.",
    503: "A service that the server depends on is unavailable.",
}

# What any route that reads a request body can return.
BODY_ERROR_STATUSES = (400, 411, 413, 415)


class ErrorDetailSerializer(serializers.Serializer):
    detail = serializers.CharField()
    field = serializers.CharField(
        required=False, help_text="With code `invalid`: the dotted path of the field."
    )
    limit = serializers.IntegerField(required=False, help_text="With a size limit: its value.")


class ErrorSerializer(ErrorDetailSerializer):
    code = serializers.CharField()


def describe_errors(*status_codes: int) -> dict[int, OpenApiResponse]:
    """Return the OpenAPI responses for status_codes, and for 503, which any route can return."""
    return {
        status_code: OpenApiResponse(ErrorSerializer, ERROR_DESCRIPTIONS[status_code])
        for status_code in sorted({*status_codes, 503})
    }


def describe_union(
    component_name: str,
    discriminator: str,
    serializer_classes: Mapping[str, type[serializers.Serializer]],
) -> PolymorphicProxySerializer:
    return PolymorphicProxySerializer(component_name, dict(serializer_classes), discriminator)


def add_head_endpoints(endpoints: list[Endpoint]) -> list[Endpoint]:
    """Add the HEAD routes that have an action of their own, which drf-spectacular omits."""
    head_endpoints = []
    for path, path_regex, method, callback in endpoints:
        actions = getattr(callback, "actions", {})
        if method == "GET" and actions.get("head") not in (None, actions.get("get")):
            head_endpoints.append((path, path_regex, "HEAD", callback))
    return endpoints + head_endpoints
