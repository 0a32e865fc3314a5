from typing import Any

from django.core.management.base import BaseCommand

from dev.message_catalogs import TRANSLATED_LANGUAGES, extract_template, read_catalog, write_catalog


class Command(BaseCommand):
    help = "Add new messages to each locale/*/LC_MESSAGES/django.po, and compile it."

    def handle(self, *args: Any, **options: Any) -> None:
        template = extract_template()
        for language in TRANSLATED_LANGUAGES:
            catalog = read_catalog(language)
            catalog.update(template, no_fuzzy_matching=True, update_creation_date=False)
            write_catalog(language, catalog)
