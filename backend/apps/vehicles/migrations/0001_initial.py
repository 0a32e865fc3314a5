import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="SearchName",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("text", models.TextField(unique=True)),
            ],
        ),
        migrations.CreateModel(
            name="FinancingTerms",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("annual_rate_pct", models.DecimalField(decimal_places=2, max_digits=5)),
                ("min_deposit_pct", models.DecimalField(decimal_places=2, max_digits=5)),
                ("max_term_months", models.PositiveSmallIntegerField()),
                (
                    "company",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="financing_terms",
                        to="companies.company",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Vehicle",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("make", models.CharField(max_length=40)),
                ("model", models.CharField(max_length=60)),
                ("year", models.PositiveSmallIntegerField()),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("sedan", "Sedan"),
                            ("suv", "Suv"),
                            ("pickup", "Pickup"),
                            ("van", "Van"),
                            ("truck", "Truck"),
                            ("hatchback", "Hatchback"),
                        ],
                        max_length=10,
                    ),
                ),
                ("price_ugx", models.PositiveBigIntegerField()),
                ("mileage_km", models.PositiveIntegerField()),
                (
                    "transmission",
                    models.CharField(
                        choices=[("automatic", "Automatic"), ("manual", "Manual")], max_length=10
                    ),
                ),
                (
                    "fuel",
                    models.CharField(
                        choices=[
                            ("petrol", "Petrol"),
                            ("diesel", "Diesel"),
                            ("hybrid", "Hybrid"),
                            ("electric", "Electric"),
                        ],
                        max_length=10,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("listed", "Listed"),
                            ("reserved", "Reserved"),
                            ("sold", "Sold"),
                            ("archived", "Archived"),
                        ],
                        default="listed",
                        max_length=10,
                    ),
                ),
                ("estimated_instalment_ugx", models.PositiveBigIntegerField(null=True)),
                ("thumbnail_key", models.CharField(blank=True, max_length=100)),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="vehicles",
                        to="companies.company",
                    ),
                ),
                (
                    "dealer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="vehicles",
                        to="companies.dealer",
                    ),
                ),
                (
                    "search_name",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="vehicles.searchname",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="VehiclePhoto",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("image_key", models.CharField(max_length=100)),
                ("thumbnail_key", models.CharField(max_length=100)),
                ("sort_index", models.IntegerField()),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="photos",
                        to="vehicles.vehicle",
                    ),
                ),
            ],
            options={
                "ordering": ["sort_index"],
            },
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(
                condition=models.Q(("status__in", ["listed", "reserved"])),
                fields=["created_at", "id"],
                name="market_by_date",
            ),
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(
                condition=models.Q(("status__in", ["listed", "reserved"])),
                fields=["price_ugx", "id"],
                name="market_by_price",
            ),
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(
                condition=models.Q(("status__in", ["listed", "reserved"])),
                fields=["estimated_instalment_ugx", "id"],
                name="market_by_estimate",
            ),
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(
                condition=models.Q(("status__in", ["listed", "reserved"])),
                fields=["type", "created_at", "id"],
                name="market_by_type_date",
            ),
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(
                condition=models.Q(("status__in", ["listed", "reserved"])),
                fields=["type", "price_ugx", "id"],
                name="market_by_type_price",
            ),
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(
                condition=models.Q(("status__in", ["listed", "reserved"])),
                fields=["company", "price_ugx", "id"],
                name="market_by_company_price",
            ),
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(
                condition=models.Q(("status__in", ["listed", "reserved"])),
                fields=["search_name", "created_at", "id"],
                name="market_by_name_date",
            ),
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(
                condition=models.Q(("status__in", ["listed", "reserved"])),
                fields=["search_name", "price_ugx", "id"],
                name="market_by_name_price",
            ),
        ),
        migrations.AddIndex(
            model_name="vehicle",
            index=models.Index(fields=["company", "created_at", "id"], name="vehicle_by_company"),
        ),
    ]
