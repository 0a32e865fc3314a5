from django.http import StreamingHttpResponse
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import UserRequest
from apps.audit.models import AuditAction
from apps.audit.services import record_audit_event
from apps.core.permissions import Role, allow_roles
from apps.core.viewsets import BaseView
from apps.reports import exports
from apps.reports.csv_stream import build_csv_response
from apps.reports.portfolio import get_portfolio
from apps.reports.serializers import DateRangeSerializer, PortfolioSerializer

CSV_RESPONSE = {(200, "text/csv"): bytes}


class PortfolioView(BaseView):
    @extend_schema(responses=PortfolioSerializer)
    @allow_roles(Role.AGENT)
    def get(self, request: UserRequest) -> Response:
        portfolio = get_portfolio(company_id=request.user.employer_id, today=timezone.localdate())
        return self.render_record(PortfolioSerializer, portfolio)


class CollectionsExportView(BaseView):
    @extend_schema(parameters=[DateRangeSerializer], responses=CSV_RESPONSE)
    @allow_roles(Role.AGENT)
    def get(self, request: UserRequest) -> StreamingHttpResponse:
        company_id = request.user.employer_id
        date_range = self.parse_query(DateRangeSerializer)
        record_audit_event(request.user, AuditAction.COLLECTIONS_EXPORTED, company_id)
        rows = exports.generate_collection_rows(company_id=company_id, **date_range)
        return build_csv_response(rows, "collections.csv")


class LoanBookExportView(BaseView):
    @extend_schema(responses=CSV_RESPONSE)
    @allow_roles(Role.AGENT)
    def get(self, request: UserRequest) -> StreamingHttpResponse:
        company_id = request.user.employer_id
        record_audit_event(request.user, AuditAction.LOAN_BOOK_EXPORTED, company_id)
        rows = exports.generate_loan_book_rows(company_id=company_id, today=timezone.localdate())
        return build_csv_response(rows, "loan-book.csv")
