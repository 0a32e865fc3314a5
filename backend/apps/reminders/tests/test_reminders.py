from unittest.mock import patch

import pytest

from apps.reminders.jobs import send_due_reminders
from dev.outbox import list_messages
from tests.actions import create_reminder, record_cash, run_job
from tests.clients import create_client, get_error
from tests.clock import parse_kampala_time
from tests.concurrency import run_in_parallel

# 06:00 UTC, two days before the first instalment.
REMINDER_TIME = parse_kampala_time("2027-02-13 09:00")


@pytest.fixture(autouse=True)
def reminder_path(agreement):
    return f"/reminders/{create_reminder(agreement).json()['id']}"


def list_reminder_texts(buyer):
    return [row.body for row in buyer.notifications.filter(kind="payment_reminder")]


@pytest.mark.parametrize(
    ("kampala_time", "expected_count"),
    [
        ("2027-02-12 23:59", 0),
        ("2027-02-13 08:59", 0),
        ("2027-02-13 09:00", 1),
        ("2027-02-15 23:59", 1),
        ("2027-02-16 00:00", 0),
    ],
)
def test_reminder_is_sent_from_its_time_until_the_due_date_ends(kampala_time, expected_count):
    assert send_due_reminders(now=parse_kampala_time(kampala_time)) == expected_count


def test_reminder_fires_once_per_instalment():
    times = ["2027-02-13 09:00", "2027-02-13 09:01", "2027-03-13 09:00"]

    assert [send_due_reminders(now=parse_kampala_time(time)) for time in times] == [1, 0, 1]


@pytest.mark.django_db(transaction=True)
def test_two_workers_send_one_reminder_after_a_crashed_run(buyer):
    with (
        patch("apps.reminders.jobs.send_notices", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        send_due_reminders(now=REMINDER_TIME)

    run_in_parallel(*[lambda: send_due_reminders(now=REMINDER_TIME)] * 2)

    assert len(list_reminder_texts(buyer)) == 1


def test_reminder_quotes_what_remains(agreement, buyer):
    record_cash(agreement, 400_000)

    send_due_reminders(now=REMINDER_TIME)

    assert list_reminder_texts(buyer) == [
        "UGX 600,000 for Toyota Premio 2016 is due on 15/02/2027."
    ]


def test_paid_instalment_is_skipped(agreement):
    record_cash(agreement, 1_000_000)

    assert send_due_reminders(now=REMINDER_TIME) == 0


@pytest.mark.parametrize("changes", [{"enabled": False}, {"days_before": 1}])
def test_edit_applies_to_the_next_run(buyer, reminder_path, changes):
    create_client(buyer).patch(reminder_path, changes)

    assert send_due_reminders(now=REMINDER_TIME) == 0


def test_deleted_reminder_is_not_sent(buyer, reminder_path):
    create_client(buyer).delete(reminder_path)

    assert send_due_reminders(now=REMINDER_TIME) == 0


@pytest.mark.parametrize(("sms_reminders", "expected_count"), [(False, 0), (True, 1)])
def test_sms_copy_is_opt_in(buyer, clock, sms_reminders, expected_count):
    buyer.save_changes(sms_reminders=sms_reminders)
    clock.move_to(REMINDER_TIME)

    run_job("send_due_reminders")

    assert len(list_messages(buyer.phone)) == expected_count


def test_identical_reminder_is_refused(agreement):
    assert get_error(create_reminder(agreement)) == (409, "duplicate_reminder")


def test_more_than_seven_days_before_is_refused(agreement):
    assert list(create_reminder(agreement, days_before=8).json()["fields"]) == ["days_before"]
