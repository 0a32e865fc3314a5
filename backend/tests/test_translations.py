import re

import pytest
from django.utils import translation

from dev.message_catalogs import TRANSLATED_LANGUAGES, extract_template, read_catalog
from dev.outbox import list_messages
from tests.actions import list_notification_titles, post_payment, record_cash
from tests.clients import post_json

for_each_language = pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)


def read_translations(language):
    return {message.id: message.string for message in read_catalog(language) if message.id}


def find_placeholders(text):
    return sorted(re.findall(r"%\(\w+\)s|%|\{\w+\}", text))


@for_each_language
def test_every_message_is_translated(language):
    source_messages = {message.id for message in extract_template() if message.id}

    translated = {source for source, text in read_translations(language).items() if text}

    assert translated == source_messages


@for_each_language
def test_every_translation_keeps_its_placeholders(language):
    mismatches = [
        source
        for source, text in read_translations(language).items()
        if find_placeholders(source) != find_placeholders(text)
    ]

    assert mismatches == []


@for_each_language
def test_compiled_catalog_is_current(language):
    expected = read_translations(language)

    with translation.override(language):
        assert {source: translation.gettext(source) for source in expected} == expected


@pytest.mark.django_db
def test_sign_in_code_is_sent_in_the_language_of_the_request():
    post_json(None, "/auth/code", {"contact": "0772123456"}, headers={"Accept-Language": "lg"})

    assert "ye koodi yo eya Yange" in list_messages("+256772123456")[0]["text"]


def test_error_is_in_the_language_of_the_account(agreement):
    agreement.buyer.save_changes(language="sw")

    response = post_payment(agreement, 500)

    assert response.json()["message"] == "Weka angalau UGX 1,000."


def test_notification_is_in_the_language_of_its_recipient(agreement):
    agreement.buyer.save_changes(language="lg")

    record_cash(agreement, 1_000_000)

    assert list_notification_titles(agreement.buyer)[0] == "Ssente zifuniddwa"
