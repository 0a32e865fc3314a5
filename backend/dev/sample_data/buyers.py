"""One fictitious buyer at each stage. `dev/README.md` lists their phone numbers."""

from datetime import time, timedelta
from decimal import Decimal

import time_machine
from dateutil.relativedelta import relativedelta
from django.utils import timezone
from PIL import Image, ImageDraw

from apps.accounts.models import User
from apps.agreements.models import Agreement
from apps.agreements.services import create_agreement
from apps.consultations import services as consultations
from apps.consultations.models import Consultation, ContactChannel
from apps.consultations.offers import make_offer
from apps.inspections.services import request_inspection
from apps.kyc.models import DocumentStatus, DocumentType
from apps.kyc.services import decide_document, submit_document
from apps.notifications.services import mark_all_read
from apps.payments.cash import record_cash_receipt
from apps.payments.initiation import initiate_payment
from apps.payments.models import PaymentMethod
from apps.reminders.services import create_reminder
from apps.reports.portfolio import get_start_of_day
from apps.reviews.services import save_review
from apps.vehicles.models import Vehicle

SAMPLE_RATE_PCT = Decimal(24)
SAMPLE_TERM_MONTHS = 36


def create_buyers(reviewer: User, agent: User, vehicles: list[Vehicle]) -> None:
    """`vehicles` belong to the company of `agent`."""
    User.objects.create(phone="+256772000101")
    _create_applicant("+256772000102", "Peter Okello")
    rejected = _create_applicant("+256772000103", "Joan Atim")
    decide_document(
        reviewer=reviewer,
        document_id=rejected.kyc_documents.get().id,
        status=DocumentStatus.REJECTED,
        reason="The photo is blurred or too dark to read.",
    )
    _create_approved_buyer(reviewer, "+256772000104", "Ivan Mugisha")

    with_offer = _create_approved_buyer(reviewer, "+256772000105", "Esther Nabirye")
    _make_offer(agent, _hold_consultation(with_offer, agent, vehicles[2]), vehicles[2])

    mid_loan = _create_approved_buyer(reviewer, "+256772000106", "Grace Nakato")
    agreement = _finance_vehicle(mid_loan, agent, vehicles[0], age_months=14, paid_count=14)
    create_reminder(buyer=mid_loan, agreement_id=agreement.id, days_before=2, time_of_day=time(9))
    save_review(
        buyer=mid_loan,
        company_id=agreement.company_id,
        stars=5,
        comment="They explained every shilling before I signed.",
    )

    in_arrears = _create_approved_buyer(
        reviewer, "+256772000107", "Christopher Ssebuguzi Tumwesigye-Byaruhanga"
    )
    agreement = _finance_vehicle(in_arrears, agent, vehicles[1], age_months=5, paid_count=2)
    initiate_payment(
        buyer=in_arrears,
        idempotency_key="sample",
        agreement_id=agreement.id,
        amount_ugx=agreement.instalment_ugx,
        method=PaymentMethod.CASH,
    )


def _create_applicant(phone: str, full_name: str) -> User:
    buyer = User.objects.create(
        phone=phone, full_name=full_name, district="Kampala", privacy_consent_at=timezone.now()
    )
    doc_number = f"SAMPLE{phone[-8:]}"
    submit_document(
        buyer=buyer,
        doc_type=DocumentType.NATIONAL_ID,
        doc_number=doc_number,
        front_image=_draw_card("SAMPLE ID, FRONT", f"{full_name}\n{doc_number}"),
        back_image=_draw_card("SAMPLE ID, BACK", "Not a real document"),
    )
    return buyer


def _create_approved_buyer(reviewer: User, phone: str, full_name: str) -> User:
    document = _create_applicant(phone, full_name).kyc_documents.get()
    return decide_document(
        reviewer=reviewer, document_id=document.id, status=DocumentStatus.APPROVED
    ).user


def _hold_consultation(buyer: User, agent: User, vehicle: Vehicle) -> Consultation:
    consultation = consultations.create_consultation(
        buyer=buyer,
        company_id=vehicle.company_id,
        vehicle_id=vehicle.id,
        message=f"Is the {vehicle.model} still available? I would like to pay over three years.",
        channel=ContactChannel.WHATSAPP,
        budget_ugx=vehicle.price_ugx // 5,
    )
    consultations.add_message(
        author=agent,
        consultation_id=consultation.id,
        body="Yes, it is. With a 20% deposit we can finance it over 36 months.",
    )
    return consultation


def _make_offer(agent: User, consultation: Consultation, vehicle: Vehicle) -> None:
    make_offer(
        agent=agent,
        consultation_id=consultation.id,
        vehicle_id=vehicle.id,
        price_ugx=vehicle.price_ugx,
        deposit_ugx=vehicle.price_ugx // 5,
        annual_rate_pct=SAMPLE_RATE_PCT,
        term_months=SAMPLE_TERM_MONTHS,
    )
    request_inspection(
        buyer=consultation.buyer,
        vehicle_id=vehicle.id,
        scheduled_at=timezone.localtime().replace(hour=10, minute=0) + timedelta(days=3),
        location_note="At the dealer's yard in Nakawa",
    )


def _finance_vehicle(
    buyer: User, agent: User, vehicle: Vehicle, *, age_months: int, paid_count: int
) -> Agreement:
    consultation = _hold_consultation(buyer, agent, vehicle)
    consultations.close_consultation(user=agent, consultation_id=consultation.id)
    deposit_ugx = vehicle.price_ugx // 5
    agreement = create_agreement(
        agent=agent,
        buyer_id=buyer.id,
        vehicle_id=vehicle.id,
        principal_ugx=vehicle.price_ugx - deposit_ugx,
        deposit_ugx=deposit_ugx,
        annual_rate_pct=SAMPLE_RATE_PCT,
        term_months=SAMPLE_TERM_MONTHS,
        start_date=timezone.localdate() - relativedelta(months=age_months, days=18),
    )
    for instalment in agreement.instalments.order_by("number")[:paid_count]:
        paid_at = get_start_of_day(instalment.due_date) + timedelta(hours=10)
        with time_machine.travel(paid_at.timestamp()):
            record_cash_receipt(
                agent=agent,
                agreement_id=agreement.id,
                amount_ugx=instalment.amount_due_ugx,
                receipt_no=f"S{age_months}-{instalment.number:03d}",
            )
    mark_all_read(user=buyer)
    return agreement


def _draw_card(title: str, text: str) -> Image.Image:
    card = Image.new("RGB", (1000, 630), "#eef3ea")
    context = ImageDraw.Draw(card)
    context.rectangle((0, 0, 1000, 110), fill="#3d6b4f")
    context.text((40, 30), title, fill="white", font_size=46)
    context.rounded_rectangle((40, 170, 300, 500), 16, fill="#cdd8cb")
    context.ellipse((110, 220, 230, 350), fill="#8fa08e")
    context.pieslice((70, 370, 270, 630), 180, 360, fill="#8fa08e")
    context.multiline_text((350, 240), text, fill="#222222", font_size=48, spacing=30)
    return card
