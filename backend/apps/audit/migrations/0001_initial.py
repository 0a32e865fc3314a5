import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="AuditEvent",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "action",
                    models.CharField(
                        choices=[
                            ("kyc_opened", "Kyc Opened"),
                            ("kyc_approved", "Kyc Approved"),
                            ("kyc_rejected", "Kyc Rejected"),
                            ("company_created", "Company Created"),
                            ("company_updated", "Company Updated"),
                            ("dealer_created", "Dealer Created"),
                            ("business_verified", "Business Verified"),
                            ("business_rejected", "Business Rejected"),
                            ("business_suspended", "Business Suspended"),
                            ("agent_added", "Agent Added"),
                            ("agent_removed", "Agent Removed"),
                            ("terms_published", "Terms Published"),
                            ("vehicle_created", "Vehicle Created"),
                            ("vehicle_updated", "Vehicle Updated"),
                            ("vehicle_deleted", "Vehicle Deleted"),
                            ("photos_changed", "Photos Changed"),
                            ("consultation_replied", "Consultation Replied"),
                            ("consultation_closed", "Consultation Closed"),
                            ("consultation_declined", "Consultation Declined"),
                            ("offer_made", "Offer Made"),
                            ("inspection_confirmed", "Inspection Confirmed"),
                            ("inspection_rescheduled", "Inspection Rescheduled"),
                            ("inspection_done", "Inspection Done"),
                            ("inspection_cancelled", "Inspection Cancelled"),
                            ("agreement_created", "Agreement Created"),
                            ("agreement_cancelled", "Agreement Cancelled"),
                            ("agreement_defaulted", "Agreement Defaulted"),
                            ("handover_recorded", "Handover Recorded"),
                            ("cash_recorded", "Cash Recorded"),
                            ("cash_reversed", "Cash Reversed"),
                            ("exception_closed", "Exception Closed"),
                            ("collections_exported", "Collections Exported"),
                            ("loan_book_exported", "Loan Book Exported"),
                        ],
                        max_length=30,
                    ),
                ),
                ("target_id", models.UUIDField()),
                ("target_label", models.CharField(blank=True, max_length=150)),
                (
                    "actor",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="audit_events",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="companies.company",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["company", "created_at", "id"], name="audit_by_company")
                ],
            },
        ),
    ]
