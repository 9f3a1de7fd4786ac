from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts.authentication import get_request_session
from backup.account_deletion import delete_account
from backup.notebooks import get_notebook, get_used_bytes
from backup.serializers.messages import UsageSerializer
from core.openapi import describe_errors


class AccountViewSet(ViewSet):
    @extend_schema(operation_id="getUsage", responses={200: UsageSerializer} | describe_errors(401))
    def get_usage(self, request: Request) -> Response:
        """Report the space used and this server's limits."""
        notebook = get_notebook(get_request_session(request).user_id)
        return Response(
            {
                "usedBytes": get_used_bytes(notebook),
                "limitBytes": settings.MAX_ACCOUNT_BYTES,
                "maxFileBytes": settings.MAX_FILE_BYTES,
                "maxRecordBytes": settings.MAX_RECORD_BYTES,
                "maxBatchBytes": settings.MAX_BATCH_BYTES,
            }
        )

    @extend_schema(operation_id="deleteAccount", responses={204: None} | describe_errors(401))
    def destroy(self, request: Request) -> Response:
        """Erase the account, with its sessions, records and files."""
        delete_account(get_request_session(request).user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
