from django.db.models import Q, QuerySet

from apps.accounts.models import User
from apps.core.fields import normalize_text, parse_phone
from apps.core.permissions import Role


def build_party_filter(user: User) -> Q:
    """Match records with `buyer` and `company` columns to which `user` is a party."""
    return Q(company=user.company_id) if user.role == Role.AGENT else Q(buyer=user.id)


def search_users(search: str) -> QuerySet[User]:
    """Match a complete or partial phone number, an e-mail address, or every word of a name."""
    search = normalize_text(search)
    if phone := parse_phone(search):
        return User.objects.filter(phone=phone)
    digits = search.replace(" ", "").replace("-", "").lstrip("+0")
    if digits.isdecimal():
        return User.objects.filter(phone__contains=digits)
    if "@" in search:
        return User.objects.filter(email=search.lower())
    return User.objects.filter(*(Q(full_name__icontains=word) for word in search.split()))
