import re

import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command

from apps.privacy.tests.database_dump import dump_database
from tests.actions import get_payment, request_code, submit_document
from tests.clients import create_client, get_json
from tests.factories import BuyerFactory
from tests.images import list_media_files

JPEG_SIGNATURE = b"\xff\xd8\xff"


@pytest.fixture
def rotated_journey(journey, settings, django_capture_on_commit_callbacks):
    new_key = Fernet.generate_key().decode()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]
    with django_capture_on_commit_callbacks(execute=True):
        call_command("rotate_encryption_keys")
    settings.ENCRYPTION_KEYS = [new_key]
    return journey


def test_dump_holds_no_document_number_code_or_token(journey):
    unused_code = request_code(journey.buyer.phone)

    dump = dump_database()

    assert "CM90012345ABCD" not in dump
    assert journey.credentials["refresh"] not in dump
    assert not re.search(rf"(?<![\w.]){unused_code}(?!\w)", dump)


def test_dump_holds_no_payer_phone_or_provider_payload(journey):
    journey.buyer.save_changes(phone=None)

    assert not re.search("772123456|status=success", dump_database())


def test_stored_images_are_not_readable(journey):
    assert [JPEG_SIGNATURE in path.read_bytes() for path in list_media_files()] == [False, False]


def test_document_reads_after_the_old_key_is_removed(rotated_journey):
    document = get_json(rotated_journey.buyer, rotated_journey.document_path)

    assert document["doc_number"] == "CM90012345ABCD"
    assert create_client().get(document["back_image_url"]).content.startswith(JPEG_SIGNATURE)


def test_payment_reads_after_the_old_key_is_removed(rotated_journey):
    payment = get_payment(rotated_journey.agreement, rotated_journey.payment_id)

    assert payment["payer_phone"] == "+256772123456"


def test_rotation_leaves_no_file_under_the_old_key(rotated_journey):
    assert len(list_media_files()) == 2


def test_duplicate_number_is_found_after_rotation(rotated_journey, reviewer):
    document_id = submit_document(BuyerFactory()).json()["id"]

    assert get_json(reviewer, f"/kyc/documents/{document_id}")["is_duplicate"] is True
