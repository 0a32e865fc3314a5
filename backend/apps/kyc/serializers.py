import re
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from apps.accounts.serializers import PersonSerializer
from apps.core.fields import normalize_text
from apps.core.images import JpegField
from apps.core.media import SignedUrlField
from apps.core.permissions import Role
from apps.kyc.models import DocumentStatus, DocumentType, KycDocument
from apps.kyc.selectors import is_number_on_other_account


class SubmitDocumentSerializer(serializers.Serializer):
    doc_type = serializers.ChoiceField(DocumentType.choices)
    doc_number = serializers.CharField(max_length=60)
    front_image = JpegField()
    back_image = JpegField(required=False)

    def validate_doc_number(self, doc_number: str) -> str:
        return re.sub(r"[\s/-]", "", normalize_text(doc_number)).upper()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        doc_type, doc_number = attrs["doc_type"], attrs["doc_number"]
        if doc_type == DocumentType.NATIONAL_ID and not re.fullmatch("[A-Z0-9]{14}", doc_number):
            message = _("A National ID number (NIN) has 14 letters and digits.")
            raise serializers.ValidationError({"doc_number": message})
        if not re.fullmatch("[A-Z0-9]{5,20}", doc_number):
            message = _("A document number has 5 to 20 letters and digits.")
            raise serializers.ValidationError({"doc_number": message})
        if doc_type != DocumentType.PASSPORT and "back_image" not in attrs:
            raise serializers.ValidationError({"back_image": _("Add a photo of the back.")})
        return attrs


class KycDocumentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    submitted_at = serializers.DateTimeField(source="created_at")
    user = PersonSerializer()
    doc_type = serializers.ChoiceField(DocumentType.choices)
    status = serializers.ChoiceField(DocumentStatus.choices)
    rejection_reason = serializers.CharField()


class KycDocumentDetailSerializer(KycDocumentSerializer):
    doc_number = serializers.CharField()
    front_image_url = SignedUrlField(source="front_key")
    back_image_url = SignedUrlField(source="back_key", allow_null=True)
    is_duplicate = serializers.SerializerMethodField(
        help_text="Whether another account has this number. Always false for the owner."
    )

    def get_is_duplicate(self, document: KycDocument) -> bool:
        is_reviewer = self.context["request"].user.role == Role.REVIEWER
        return is_reviewer and is_number_on_other_account(document)
