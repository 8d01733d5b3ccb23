"""Uploads files and builds small documents."""

import io
from pathlib import Path

from reportlab.pdfgen.canvas import Canvas

SAMPLE_DIRECTORY = Path(__file__).parent.parent / "fixtures" / "evidence"
CSV_CONTENT = b"Vendor,Amount\nSharma Transport,1200.00\n"


def read_sample(file_name):
    return (SAMPLE_DIRECTORY / file_name).read_bytes()


def upload_file(user, company, content=CSV_CONTENT, file_name="ageing.csv", reconciliation_id=None):
    """Upload evidence for `reconciliation_id` or, without it, a file for a message."""
    fields = {"companyId": str(company.id), "ownerType": "message"}
    if reconciliation_id is not None:
        fields |= {"ownerType": "reconciliation", "ownerId": str(reconciliation_id)}
    return user.post("/attachments", data=fields, files={"file": (file_name, content)})


def build_pdf(pages, **canvas_options):
    """`pages` holds, for each page, (x, distance from the top, text) in points. A negative x aligns right."""
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=(600, 800), **canvas_options)
    for texts in pages:
        canvas.setFont("Helvetica", 8)
        for x, y, text in texts:
            draw = canvas.drawRightString if x < 0 else canvas.drawString
            draw(abs(x), 800 - y, text)
        canvas.showPage()
    canvas.save()
    return output.getvalue()
