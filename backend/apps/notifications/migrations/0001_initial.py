import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Notification",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("payment_reminder", "Payment Reminder"),
                            ("instalment_overdue", "Instalment Overdue"),
                            ("agreement", "Agreement"),
                            ("payment_result", "Payment Result"),
                            ("cash_request", "Cash Request"),
                            ("payment_exception", "Payment Exception"),
                            ("kyc_status", "Kyc Status"),
                            ("kyc_review", "Kyc Review"),
                            ("consultation_reply", "Consultation Reply"),
                            ("consultation_request", "Consultation Request"),
                            ("inspection", "Inspection"),
                            ("company_status", "Company Status"),
                            ("dealer_status", "Dealer Status"),
                        ],
                        max_length=30,
                    ),
                ),
                ("title", models.TextField()),
                ("body", models.TextField()),
                ("target_id", models.UUIDField()),
                ("read_at", models.DateTimeField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notifications",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["user", "created_at", "id"], name="notification_inbox"),
                    models.Index(
                        condition=models.Q(("read_at", None)),
                        fields=["user"],
                        name="notification_unread",
                    ),
                ],
            },
        ),
    ]
