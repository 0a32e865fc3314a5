"""Page layout shared by receipts and statements."""

from collections.abc import Sequence
from io import BytesIO
from xml.sax.saxutils import escape

from font_roboto import font_files
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Flowable, Paragraph, SimpleDocTemplate, Table

# The built-in PDF fonts lack Luganda's "ŋ".
registerFont(TTFont("Roboto", font_files["Roboto"]))
registerFont(TTFont("Roboto-Bold", font_files["RobotoBold"]))

MARGIN = 40
BODY = ParagraphStyle("body", fontName="Roboto", fontSize=10, leading=13)
LABEL = ParagraphStyle("label", BODY, textColor=HexColor("#666666"))
HEADING = ParagraphStyle(
    "heading", BODY, fontName="Roboto-Bold", fontSize=13, spaceBefore=20, spaceAfter=8
)
TITLE = ParagraphStyle(
    "title", HEADING, fontSize=22, leading=28, spaceBefore=0, textColor=HexColor("#b84a08")
)


def build_heading(text: str) -> Flowable:
    return _build_paragraph(text, HEADING)


def build_fact_table(facts: dict[str, str]) -> Flowable:
    """Lay out labels and values in two columns, leaving out empty values."""
    return _build_ruled_table(
        [
            [_build_paragraph(label, LABEL), _build_paragraph(value, BODY)]
            for label, value in facts.items()
            if value
        ]
    )


def build_data_table(header: Sequence[str], rows: Sequence[Sequence[str]]) -> Flowable:
    cells = [[_build_paragraph(text, LABEL) for text in header]]
    cells += [[_build_paragraph(text, BODY) for text in row] for row in rows]
    return _build_ruled_table(cells, repeated_row_count=1)


def render_pdf(title: str, content: Sequence[Flowable]) -> bytes:
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=title,
        author="Yange",
        leftMargin=MARGIN,
        rightMargin=MARGIN,
        topMargin=MARGIN,
        bottomMargin=MARGIN,
    )
    document.build([_build_paragraph(f"Yange · {title}", TITLE), *content])
    return output.getvalue()


def _build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    # ReportLab reads paragraph text as markup.
    return Paragraph(escape(text), style)


def _build_ruled_table(cells: list[list[Paragraph]], repeated_row_count: int = 0) -> Table:
    return Table(
        cells,
        repeatRows=repeated_row_count,
        style=[
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, HexColor("#dddddd")),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ],
    )
