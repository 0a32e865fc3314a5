"""Search by make and model that forgives case, spacing, punctuation and a typo."""

import re
import unicodedata

from django.contrib.postgres.search import TrigramWordSimilarity
from django.db.models import Q

from apps.vehicles.models import SearchName

MIN_SIMILARITY = 0.3
SIMILARITY_TOLERANCE = 0.05


def get_search_name(*, make: str, model: str) -> SearchName:
    """Return the row for a make and model, which also spells them without spaces."""
    make_words, model_words = _split_words(make), _split_words(model)
    spellings = [*make_words, *model_words, "".join(model_words), "".join(make_words + model_words)]
    return SearchName.objects.get_or_create(text=" ".join(dict.fromkeys(spellings)))[0]


def find_search_name_ids(search: str) -> list[int]:
    """Match the words as one run, or else separately, or else by closest spelling."""
    words = _split_words(search)
    if not words:
        return []
    names = SearchName.objects.filter(*(Q(text__contains=word) for word in words))
    texts = dict(names.values_list("id", "text"))
    contiguous_ids = [name_id for name_id, text in texts.items() if "".join(words) in text]
    return contiguous_ids or list(texts) or _find_similar_ids(" ".join(words))


def _find_similar_ids(text: str) -> list[int]:
    names = SearchName.objects.annotate(similarity=TrigramWordSimilarity(text, "text"))
    scores = dict(names.filter(similarity__gte=MIN_SIMILARITY).values_list("id", "similarity"))
    threshold = max(scores.values(), default=0) - SIMILARITY_TOLERANCE
    return [name_id for name_id, score in scores.items() if score >= threshold]


def _split_words(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return re.findall(r"[^\W_]+", unaccented)
