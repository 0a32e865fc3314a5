from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.viewsets import BaseView
from apps.quotes.schedule import calculate_schedule
from apps.quotes.serializers import LoanTermsSerializer, QuoteSerializer


class QuoteView(BaseView):
    @extend_schema(parameters=[LoanTermsSerializer], responses=QuoteSerializer)
    def get(self, request: Request) -> Response:
        schedule = calculate_schedule(**self.parse_query(LoanTermsSerializer))
        return self.render_record(QuoteSerializer, schedule)
