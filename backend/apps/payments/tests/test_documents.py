from io import BytesIO

from pypdf import PdfReader

from tests.actions import record_cash, reverse_payment, start_payment
from tests.clients import create_client, get_error


def read_pdf_text(user, path):
    pages = PdfReader(BytesIO(create_client(user).get(path).content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


def test_receipt_shows_the_instalments_paid(agreement, buyer):
    payment_id = record_cash(agreement, 1_500_000).json()["id"]

    text = read_pdf_text(buyer, f"/payments/{payment_id}/receipt")

    assert "1 15/02/2027 UGX 1,000,000 2 15/03/2027 UGX 500,000" in text


def test_pending_payment_has_no_receipt(agreement, buyer):
    response = create_client(buyer).get(f"/payments/{start_payment(agreement, 5_000)}/receipt")

    assert get_error(response) == (409, "no_receipt")


def test_statement_lists_a_reversed_payment_without_counting_it(agreement, buyer):
    record_cash(agreement, 1_500_000)
    reverse_payment(agreement, record_cash(agreement, 700_000).json()["id"])

    text = read_pdf_text(buyer, f"/agreements/{agreement.id}/statement")

    assert "UGX 700,000 Reversed" in text
    assert "Outstanding UGX 10,500,000" in text


def test_name_with_markup_stays_text(agreement, buyer):
    buyer.save_changes(full_name="<b>Eŋŋoma & <img src='x'>")

    assert buyer.full_name in read_pdf_text(buyer, f"/agreements/{agreement.id}/statement")
