from django.utils.translation import get_language_from_request
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts import sign_in
from accounts.authentication import get_request_session
from accounts.models import DeviceSession
from accounts.rate_limits import get_client_network
from accounts.serializers import (
    CodeRequestSerializer,
    CodeVerificationSerializer,
    CredentialsSerializer,
)
from accounts.sessions import issue_token
from core.openapi import BODY_ERROR_STATUSES, describe_errors


def build_credentials_response(session: DeviceSession) -> Response:
    return Response(
        {"token": issue_token(session), "userId": session.user_id},
        headers={"Cache-Control": "no-store"},
    )


class SignInViewSet(ViewSet):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="requestCode",
        parameters=[
            OpenApiParameter(
                "Accept-Language",
                location=OpenApiParameter.HEADER,
                description="The language of the email: `es`, or `en` by default.",
            )
        ],
        request=CodeRequestSerializer,
        responses={204: None} | describe_errors(*BODY_ERROR_STATUSES, 429),
    )
    @action(detail=False, methods=["post"], url_path="request-code")
    def request_code(self, request: Request) -> Response:
        """Email a 6-digit code. The response is the same for known and unknown addresses."""
        serializer = CodeRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        sign_in.request_code(
            serializer.validated_data["email"],
            get_language_from_request(request),
            get_client_network(request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="verifyCode",
        request=CodeVerificationSerializer,
        responses={200: CredentialsSerializer} | describe_errors(*BODY_ERROR_STATUSES, 401, 429),
    )
    @action(detail=False, methods=["post"])
    def verify(self, request: Request) -> Response:
        """Exchange a code for a token. The first sign-in creates the account."""
        serializer = CodeVerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        session = sign_in.verify_code(
            serializer.validated_data["email"],
            serializer.validated_data["code"],
            get_client_network(request),
        )
        return build_credentials_response(session)


class SessionViewSet(ViewSet):
    @extend_schema(
        operation_id="refreshToken",
        request=None,
        responses={200: CredentialsSerializer} | describe_errors(401),
    )
    @action(detail=False, methods=["post"])
    def refresh(self, request: Request) -> Response:
        """Issue a fresh token for this device session. Earlier tokens stay valid."""
        return build_credentials_response(get_request_session(request))

    @extend_schema(
        operation_id="signOut", request=None, responses={204: None} | describe_errors(401)
    )
    @action(detail=False, methods=["post"], url_path="sign-out")
    def sign_out(self, request: Request) -> Response:
        """Revoke this device session and all its tokens."""
        get_request_session(request).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
