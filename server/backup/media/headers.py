"""Parsers for the range and digest headers of RFC 9110 and RFC 9530."""

import base64
import re

from rest_framework.exceptions import ValidationError

CONTENT_RANGE_PATTERN = re.compile(r"bytes ([0-9]{1,18})-([0-9]{1,18})/([0-9]{1,18})")
RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
DIGEST_PATTERN = re.compile(r"(?:^|,)\s*sha-256=:([A-Za-z0-9+/]{43}=):\s*(?:,|$)")


def parse_content_range(header: str | None, content_length: int) -> tuple[range, int]:
    """Return the range of the file that the body holds, and the size of the file."""
    if content_length == 0:
        raise ValidationError({"body": ["Must not be empty."]})
    if header is None:
        return range(content_length), content_length
    match = CONTENT_RANGE_PATTERN.fullmatch(header)
    if match is None:
        raise ValidationError({"Content-Range": ["Must have the form bytes first-last/size."]})
    first, last, size_bytes = map(int, match.groups())
    if last >= size_bytes or last - first + 1 != content_length:
        message = f"Must lie within the file and cover the body's {content_length} bytes."
        raise ValidationError({"Content-Range": [message]})
    return range(first, last + 1), size_bytes


def parse_content_digest(header: str | None) -> bytes | None:
    if header is None:
        return None
    match = DIGEST_PATTERN.search(header)
    if match is None:
        raise ValidationError({"Content-Digest": ["Must have the form sha-256=:base64:."]})
    return base64.b64decode(match[1])


def parse_range(header: str, size_bytes: int) -> range | None:
    """Return the requested range, which is empty if it is unsatisfiable.

    Return None for a header to ignore: one that is absent, malformed or has several ranges.
    """
    match = RANGE_PATTERN.fullmatch(header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if not first:
        return range(max(size_bytes - int(last), 0), size_bytes)
    if not last:
        return range(int(first), size_bytes)
    if int(last) < int(first):
        return None
    return range(int(first), min(int(last) + 1, size_bytes))
