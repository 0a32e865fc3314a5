import pytest
from django.core.management import CommandError, call_command

from dev.outbox import list_messages
from tests.actions import read_code, request_code, sign_in
from tests.clients import create_client, get_error, get_json, post_json
from tests.factories import BuyerFactory

NEW_PHONE = "+256772123456"


def change_phone(user):
    post_json(user, "/me/contact/code", {"contact": NEW_PHONE})
    return post_json(user, "/me/contact", {"contact": NEW_PHONE, "code": read_code(NEW_PHONE)})


def test_patch_cannot_change_role_contact_or_kyc_status(buyer):
    account_before = get_json(buyer, "/me")

    changes = {"role": "reviewer", "phone": NEW_PHONE, "kyc_status": "none"}
    create_client(buyer).patch("/me", changes)

    assert get_json(buyer, "/me") == account_before


def test_phone_changes_with_a_code_sent_to_the_new_number(buyer):
    change_phone(buyer)

    assert sign_in(NEW_PHONE)["user"]["id"] == str(buyer.id)


def test_previous_phone_is_told_of_the_change(buyer):
    change_phone(buyer)

    assert "no longer signs in" in list_messages(buyer.phone)[0]["text"]


def test_sign_in_code_cannot_change_a_contact(buyer):
    body = {"contact": NEW_PHONE, "code": request_code(NEW_PHONE)}

    assert get_error(post_json(buyer, "/me/contact", body)) == (400, "code_wrong")


def test_phone_of_another_account_is_refused(buyer):
    BuyerFactory(phone=NEW_PHONE)

    assert get_error(change_phone(buyer)) == (409, "contact_in_use")


def test_privacy_consent_is_recorded(buyer):
    post_json(buyer, "/me/privacy-consent")

    assert get_json(buyer, "/me")["privacy_consent_at"].startswith("2027-01-15")


def test_created_reviewer_can_sign_in(db):
    call_command("create_reviewer", " Operator@Example.com ")

    assert sign_in("operator@example.com")["user"]["role"] == "reviewer"


def test_buyer_with_kyc_cannot_be_made_a_reviewer(buyer):
    with pytest.raises(CommandError, match="belongs to a buyer"):
        call_command("create_reviewer", buyer.phone)
