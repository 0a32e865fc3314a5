import uuid

import django.db.models.deletion
import django.db.models.expressions
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import apps.agreements.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
        ("vehicles", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Agreement",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "reference",
                    models.CharField(
                        default=apps.agreements.models.generate_agreement_reference,
                        max_length=13,
                        unique=True,
                    ),
                ),
                ("vehicle_name", models.CharField(max_length=110)),
                ("principal_ugx", models.PositiveBigIntegerField()),
                ("deposit_ugx", models.PositiveBigIntegerField(default=0)),
                ("annual_rate_pct", models.DecimalField(decimal_places=2, max_digits=5)),
                ("term_months", models.PositiveSmallIntegerField()),
                ("start_date", models.DateField()),
                ("instalment_ugx", models.PositiveBigIntegerField()),
                ("total_repayable_ugx", models.PositiveBigIntegerField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("active", "Active"),
                            ("completed", "Completed"),
                            ("defaulted", "Defaulted"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="active",
                        max_length=10,
                    ),
                ),
                ("status_reason", models.TextField(blank=True)),
                ("paid_ugx", models.PositiveBigIntegerField(default=0)),
                ("next_due_date", models.DateField(null=True)),
                ("handed_over_at", models.DateTimeField(null=True)),
                (
                    "buyer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="agreements",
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
                    "created_by",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="created_agreements",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, to="vehicles.vehicle"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Instalment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("number", models.PositiveSmallIntegerField()),
                ("due_date", models.DateField()),
                ("amount_due_ugx", models.PositiveBigIntegerField()),
                ("principal_ugx", models.PositiveBigIntegerField()),
                ("interest_ugx", models.PositiveBigIntegerField()),
                ("paid_ugx", models.PositiveBigIntegerField(default=0)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("upcoming", "Upcoming"),
                            ("due", "Due"),
                            ("overdue", "Overdue"),
                            ("partial", "Partial"),
                            ("paid", "Paid"),
                        ],
                        default="upcoming",
                        max_length=10,
                    ),
                ),
                ("is_overdue_notice_sent", models.BooleanField(default=False)),
                (
                    "agreement",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="instalments",
                        to="agreements.agreement",
                    ),
                ),
                (
                    "creditor",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="companies.company",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="agreement",
            index=models.Index(fields=["company", "created_at", "id"], name="agreement_by_company"),
        ),
        migrations.AddIndex(
            model_name="agreement",
            index=models.Index(
                fields=["company", "next_due_date"],
                include=("total_repayable_ugx", "paid_ugx"),
                name="agreement_by_due_date",
            ),
        ),
        migrations.AddConstraint(
            model_name="agreement",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "cancelled"), _negated=True),
                fields=("vehicle",),
                name="one_live_agreement_per_vehicle",
            ),
        ),
        migrations.AddConstraint(
            model_name="agreement",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("next_due_date__isnull", False),
                        ("paid_ugx__lt", models.F("total_repayable_ugx")),
                        ("status__in", ["active", "defaulted"]),
                    ),
                    models.Q(
                        ("next_due_date", None),
                        ("paid_ugx", models.F("total_repayable_ugx")),
                        ("status", "completed"),
                    ),
                    models.Q(("next_due_date", None), ("paid_ugx", 0), ("status", "cancelled")),
                    _connector="OR",
                ),
                name="agreement_status_matches_balance",
            ),
        ),
        migrations.AddIndex(
            model_name="instalment",
            index=models.Index(
                condition=models.Q(("paid_ugx__lt", models.F("amount_due_ugx"))),
                fields=["due_date"],
                name="instalment_unpaid",
            ),
        ),
        migrations.AddIndex(
            model_name="instalment",
            index=models.Index(
                condition=models.Q(("paid_ugx__lt", models.F("amount_due_ugx"))),
                fields=["creditor", "due_date"],
                include=("amount_due_ugx", "paid_ugx"),
                name="instalment_arrears",
            ),
        ),
        migrations.AddIndex(
            model_name="instalment",
            index=models.Index(
                fields=["creditor", "due_date"],
                include=("amount_due_ugx",),
                name="instalment_by_creditor",
            ),
        ),
        migrations.AddConstraint(
            model_name="instalment",
            constraint=models.UniqueConstraint(
                fields=("agreement", "number"), name="unique_instalment_number"
            ),
        ),
        migrations.AddConstraint(
            model_name="instalment",
            constraint=models.CheckConstraint(
                condition=models.Q(("paid_ugx__lte", models.F("amount_due_ugx"))),
                name="instalment_not_overpaid",
            ),
        ),
        migrations.AddConstraint(
            model_name="instalment",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "amount_due_ugx",
                        django.db.models.expressions.CombinedExpression(
                            models.F("principal_ugx"), "+", models.F("interest_ugx")
                        ),
                    )
                ),
                name="instalment_parts_add_up",
            ),
        ),
    ]
