from rest_framework import serializers

from accounts.codes import CODE_LENGTH


class CodeRequestSerializer(serializers.Serializer):
    email = serializers.EmailField(
        max_length=254, help_text="Matched regardless of case and surrounding spaces."
    )

    def validate_email(self, email: str) -> str:
        # Lowercasing can lengthen a string, so the result is validated too.
        lowercase_email: str = self.fields["email"].run_validation(email.lower())
        return lowercase_email


class CodeVerificationSerializer(CodeRequestSerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class CredentialsSerializer(serializers.Serializer):
    token = serializers.CharField()
    userId = serializers.UUIDField()
