import pytest

from tests.actions import submit_document
from tests.clients import get_error, get_json, list_values, post_json
from tests.concurrency import run_in_parallel
from tests.factories import BuyerFactory
from tests.images import list_media_files


@pytest.fixture
def buyer(db):
    return BuyerFactory(kyc_status="none")


@pytest.fixture
def document_path(buyer, reviewer):
    return f"/kyc/documents/{submit_document(buyer).json()['id']}"


def test_submission_makes_the_account_pending(buyer, document_path):
    assert get_json(buyer, "/me")["kyc_status"] == "pending"


def test_submission_notifies_reviewers(reviewer, document_path):
    assert list_values(reviewer, "/notifications", "kind") == ["kyc_review"]


def test_second_pending_document_is_refused_and_leaves_no_file(buyer, document_path):
    assert get_error(submit_document(buyer)) == (409, "document_pending")
    assert len(list_media_files()) == 2


@pytest.mark.parametrize(
    ("doc_type", "expected_status"),
    [("national_id", 400), ("driving_licence", 400), ("passport", 201)],
)
def test_only_a_passport_needs_no_back(buyer, doc_type, expected_status):
    assert submit_document(buyer, doc_type=doc_type, back_image=None).status_code == expected_status


@pytest.mark.parametrize(
    ("doc_type", "doc_number"),
    [("national_id", "CM90012345ABC"), ("passport", "A123"), ("passport", "A" * 21)],
)
def test_number_of_the_wrong_length_is_refused(buyer, doc_type, doc_number):
    response = submit_document(buyer, doc_type=doc_type, doc_number=doc_number)

    assert list(response.json()["fields"]) == ["doc_number"]


def test_approval_updates_and_notifies_the_buyer(buyer, reviewer, document_path):
    post_json(reviewer, f"{document_path}/approve")

    assert get_json(buyer, "/me")["kyc_status"] == "approved"
    assert list_values(buyer, "/notifications", "kind") == ["kyc_status"]


def test_buyer_sees_the_rejection_reason(buyer, reviewer, document_path):
    post_json(reviewer, f"{document_path}/reject", {"reason": "Blurred, 100%"})

    assert get_json(buyer, document_path)["rejection_reason"] == "Blurred, 100%"


def test_buyer_can_resubmit_after_a_rejection(buyer, reviewer, document_path):
    post_json(reviewer, f"{document_path}/reject", {"reason": "Blurred"})

    assert submit_document(buyer).status_code == 201


def test_queue_is_oldest_first(reviewer):
    document_ids = [submit_document(BuyerFactory()).json()["id"] for _ in range(3)]

    assert list_values(reviewer, "/kyc/documents", "id") == document_ids


def test_only_the_reviewer_is_warned_of_a_duplicate_number(buyer, reviewer, document_path):
    submit_document(BuyerFactory(), doc_number="cm 9001 2345 abcd")

    assert get_json(reviewer, document_path)["is_duplicate"] is True
    assert get_json(buyer, document_path)["is_duplicate"] is False


@pytest.mark.django_db(transaction=True)
def test_first_of_two_simultaneous_decisions_wins(reviewer, document_path):
    responses = run_in_parallel(
        lambda: post_json(reviewer, f"{document_path}/approve"),
        lambda: post_json(reviewer, f"{document_path}/reject", {"reason": "Blurred"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
