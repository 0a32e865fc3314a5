from datetime import UTC, datetime


def parse_kampala_time(text):
    return datetime.fromisoformat(f"{text}+03:00").astimezone(UTC)


START_OF_TESTS = parse_kampala_time("2027-01-15 12:00")
