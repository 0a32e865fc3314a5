import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import apps.core.encryption
import apps.payments.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("agreements", "0001_initial"),
        ("companies", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Payment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "reference",
                    models.CharField(
                        default=apps.payments.models.generate_payment_reference,
                        max_length=13,
                        unique=True,
                    ),
                ),
                (
                    "method",
                    models.CharField(
                        choices=[
                            ("mobile_money", "Mobile Money"),
                            ("finflo", "Finflo"),
                            ("cash", "Cash"),
                        ],
                        max_length=15,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("initiated", "Initiated"),
                            ("pending", "Pending"),
                            ("success", "Success"),
                            ("failed", "Failed"),
                            ("awaiting_cash", "Awaiting Cash"),
                            ("cancelled", "Cancelled"),
                            ("reversed", "Reversed"),
                        ],
                        max_length=15,
                    ),
                ),
                ("settled_at", models.DateTimeField(null=True)),
                ("amount_ugx", models.PositiveBigIntegerField()),
                ("excess_ugx", models.PositiveBigIntegerField(default=0)),
                ("refunded_ugx", models.PositiveBigIntegerField(default=0)),
                ("idempotency_key", models.CharField(blank=True, max_length=255)),
                ("request_digest", models.CharField(blank=True, max_length=64)),
                ("provider", models.CharField(blank=True, max_length=20)),
                ("provider_ref", models.TextField(blank=True)),
                ("provider_payload", apps.core.encryption.EncryptedTextField(blank=True)),
                ("payer_phone", apps.core.encryption.EncryptedTextField(blank=True)),
                (
                    "failure_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("low_balance", "Low Balance"),
                            ("wallet_limit", "Wallet Limit"),
                            ("declined", "Declined"),
                            ("prompt_expired", "Prompt Expired"),
                            ("no_wallet", "No Wallet"),
                            ("provider_error", "Provider Error"),
                            ("unconfirmed", "Unconfirmed"),
                        ],
                        max_length=20,
                    ),
                ),
                ("next_check_at", models.DateTimeField(null=True)),
                ("receipt_no", models.CharField(blank=True, max_length=120)),
                ("reversal_reason", models.TextField(blank=True)),
                (
                    "agreement",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="payments",
                        to="agreements.agreement",
                    ),
                ),
                (
                    "buyer",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="payments",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="companies.company",
                    ),
                ),
                (
                    "instalment",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="agreements.instalment",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="PaymentAllocation",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("amount_ugx", models.BigIntegerField()),
                (
                    "instalment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="allocations",
                        to="agreements.instalment",
                    ),
                ),
                (
                    "payment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="allocations",
                        to="payments.payment",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="PaymentEvent",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("initiated", "Initiated"),
                            ("pending", "Pending"),
                            ("success", "Success"),
                            ("failed", "Failed"),
                            ("awaiting_cash", "Awaiting Cash"),
                            ("cancelled", "Cancelled"),
                            ("reversed", "Reversed"),
                        ],
                        max_length=15,
                    ),
                ),
                ("amount_ugx", models.PositiveBigIntegerField()),
                (
                    "payment",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="events",
                        to="payments.payment",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="PaymentException",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("refund_due", "Refund Due"),
                            ("amount_mismatch", "Amount Mismatch"),
                        ],
                        max_length=20,
                    ),
                ),
                ("reported_amount", models.TextField(blank=True)),
                ("closed_at", models.DateTimeField(null=True)),
                ("note", models.TextField(blank=True)),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="companies.company",
                    ),
                ),
                (
                    "payment",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="exceptions",
                        to="payments.payment",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(fields=["buyer", "created_at", "id"], name="payment_by_buyer"),
        ),
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(fields=["company", "created_at", "id"], name="payment_by_company"),
        ),
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(
                fields=["company", "status", "created_at", "id"], name="payment_by_status"
            ),
        ),
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(
                fields=["company", "settled_at"],
                include=("status", "amount_ugx", "excess_ugx"),
                name="payment_collections",
            ),
        ),
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(
                condition=models.Q(("next_check_at__isnull", False)),
                fields=["next_check_at"],
                name="payment_to_check",
            ),
        ),
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(
                condition=models.Q(("status__in", ["initiated", "pending"])),
                fields=["created_at"],
                name="payment_in_flight",
            ),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("amount_ugx__gt", 0),
                    ("excess_ugx__lte", models.F("amount_ugx")),
                    ("refunded_ugx__lte", models.F("excess_ugx")),
                ),
                name="payment_amounts_in_order",
            ),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("settled_at__isnull", False), ("status__in", ["success", "reversed"])
                    ),
                    models.Q(
                        models.Q(("status__in", ["success", "reversed"]), _negated=True),
                        ("excess_ugx", 0),
                        ("settled_at", None),
                    ),
                    _connector="OR",
                ),
                name="payment_settled_at_matches_status",
            ),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("method", "cash"),
                    ("receipt_no", ""),
                    ("status__in", ["success", "reversed"]),
                    _negated=True,
                ),
                name="settled_cash_has_receipt",
            ),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.UniqueConstraint(
                condition=models.Q(("idempotency_key", ""), _negated=True),
                fields=("buyer", "idempotency_key"),
                name="unique_idempotency_key",
            ),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.UniqueConstraint(
                condition=models.Q(("provider_ref", ""), _negated=True),
                fields=("provider", "provider_ref"),
                name="unique_provider_ref",
            ),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.UniqueConstraint(
                condition=models.Q(("method", "cash"), ("status", "success")),
                fields=("company", "receipt_no"),
                name="unique_standing_receipt_no",
            ),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "awaiting_cash")),
                fields=("agreement",),
                name="one_cash_request_per_agreement",
            ),
        ),
        migrations.AddConstraint(
            model_name="paymentallocation",
            constraint=models.CheckConstraint(
                condition=models.Q(("amount_ugx", 0), _negated=True), name="allocation_not_zero"
            ),
        ),
        migrations.AddConstraint(
            model_name="paymentevent",
            constraint=models.UniqueConstraint(
                fields=("payment", "status"), name="payment_enters_status_once"
            ),
        ),
        migrations.AddIndex(
            model_name="paymentexception",
            index=models.Index(fields=["company", "created_at", "id"], name="exception_by_company"),
        ),
        migrations.AddConstraint(
            model_name="paymentexception",
            constraint=models.UniqueConstraint(
                fields=("payment", "kind"), name="one_exception_per_kind"
            ),
        ),
    ]
