import pytest

from tests.clients import get_error, get_json, list_values, post_json
from tests.clock import START_OF_TESTS
from tests.factories import ConsultationFactory


def create_eligible_buyer(company, **overrides):
    values = {"status": "closed", "replied_at": START_OF_TESTS} | overrides
    return ConsultationFactory(company=company, **values).buyer


def post_review(buyer, company, stars=5):
    return post_json(buyer, f"/companies/{company.id}/reviews", {"stars": stars})


def get_rating(user, company):
    body = get_json(user, f"/companies/{company.id}/profile")["company"]
    return body["rating_avg"], body["rating_count"]


@pytest.mark.parametrize("overrides", [{"status": "replied"}, {"replied_at": None}])
def test_review_needs_a_closed_consultation_with_a_reply(company, overrides):
    buyer = create_eligible_buyer(company, **overrides)

    assert get_json(buyer, f"/companies/{company.id}/profile")["can_review"] is False
    assert get_error(post_review(buyer, company)) == (403, "review_not_allowed")


def test_company_without_reviews_has_no_average(buyer, company):
    assert get_rating(buyer, company) == (None, 0)


def test_average_is_rounded_half_up(buyer, company):
    for stars in (5, 4, 4, 4):
        post_review(create_eligible_buyer(company), company, stars)

    assert get_rating(buyer, company) == ("4.3", 4)


def test_second_review_edits_the_first(company):
    buyer = create_eligible_buyer(company)

    post_review(buyer, company, 5)
    post_review(buyer, company, 2)

    assert get_rating(buyer, company) == ("2.0", 1)


def test_review_shows_first_name_and_initial(buyer, company):
    post_review(create_eligible_buyer(company), company)

    assert list_values(buyer, f"/companies/{company.id}/reviews", "author_name") == ["Test B."]
