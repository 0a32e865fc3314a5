"""Reads and writes the gettext catalogs with Babel, so that GNU gettext need not be installed."""

from pathlib import Path

from babel.messages import Catalog
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po, write_po
from django.conf import settings

TRANSLATED_LANGUAGES = [code for code, _ in settings.LANGUAGES if code != settings.LANGUAGE_CODE]
KEYWORDS = DEFAULT_KEYWORDS | {"gettext_lazy": None, "gettext_noop": None}


def extract_template() -> Catalog:
    template = Catalog()
    for _, _, message, _, _ in extract_from_dir(settings.BASE_DIR / "apps", keywords=KEYWORDS):
        template.add(message)
    return template


def read_catalog(language: str) -> Catalog:
    with _get_catalog_path(language).open("rb") as file:
        return read_po(file, locale=language)


def write_catalog(language: str, catalog: Catalog) -> None:
    """Write the `.po` file and the `.mo` file that Django loads."""
    path = _get_catalog_path(language)
    with path.open("wb") as file:
        write_po(file, catalog, width=0, ignore_obsolete=True)
    with path.with_suffix(".mo").open("wb") as file:
        write_mo(file, catalog)


def _get_catalog_path(language: str) -> Path:
    return Path(settings.LOCALE_PATHS[0], language, "LC_MESSAGES", "django.po")
