"""Chooses the sheet to import, and applies the administrator's column corrections, new and remembered."""

from itertools import product
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tieout.imports.layout import Layout, list_layouts, score_layout
from tieout.imports.models import ColumnMapping
from tieout.imports.names import clean_text, normalize_key
from tieout.imports.problems import join_names
from tieout.imports.schemas import (
    ROLE_LABELS,
    ColumnPreview,
    ColumnRole,
    ImportKind,
    ImportOptions,
    ImportPreview,
    Problem,
)
from tieout.imports.sections import flatten_sections
from tieout.ledger.periods import get_month_of
from tieout.tables.cells import Sheet, format_column_letter

_PREVIEW_VALUE_COUNT = 3


def select_layout(
    session: Session, company_id: UUID, sheets: list[Sheet], options: ImportOptions, preview: ImportPreview
) -> Layout | None:
    """Describe the sheets and columns in `preview`. Return None, with a problem, if they cannot be used."""
    preview.sheet_names = [sheet.name for sheet in sheets if sheet.name]
    if options.sheet:
        sheets = [sheet for sheet in sheets if normalize_key(sheet.name) == normalize_key(options.sheet)]
    month = options.period and get_month_of(options.period)
    remembered_roles = _load_remembered_roles(session, company_id, preview.kind)
    layouts = list_layouts(preview.kind, sheets, month)
    if preview.kind is ImportKind.ENTRIES:
        layouts = [flatten_sections(layout) for layout in layouts]
    layouts = [
        layout.correct_roles(
            dict(enumerate(remembered_roles.get(layout.header_hash, [])[: len(layout.columns)]))
        )
        for layout in layouts
    ]
    if not layouts:
        message = (
            "No header row was found. The file needs a row that names its columns, "
            "such as Account, Debit and Credit."
            if sheets
            else f'The file has no visible sheet named "{options.sheet or ""}".'
        )
        preview.problems.append(Problem(code="missing_header", message=message))
        return None
    layouts = [
        layout for layout in layouts if layout.is_titled and not layout.list_missing_columns()
    ] or layouts
    layout = max(layouts, key=score_layout)
    preview.sheet = layout.sheet.name
    problem = _check_sheets(layout, layouts) or _check_corrections(layout, options)
    if problem is None:
        layout = layout.correct_roles(options.column_roles)
        is_corrected = bool(options.column_roles) or layout.header_hash in remembered_roles
        problem = _check_columns(layout) or (None if is_corrected else _check_repeated_headers(layout))
    preview.columns = _describe_columns(layout)
    if problem is not None:
        preview.problems.append(problem)
        return None
    return layout


def remember_layout(session: Session, company_id: UUID, layout: Layout) -> None:
    roles = [layout.get_role(column.index).value for column in layout.columns]
    session.merge(
        ColumnMapping(company_id=company_id, kind=layout.kind, header_hash=layout.header_hash, roles=roles)
    )


def _load_remembered_roles(
    session: Session, company_id: UUID, kind: ImportKind
) -> dict[str, list[ColumnRole]]:
    query = select(ColumnMapping).where(ColumnMapping.company_id == company_id, ColumnMapping.kind == kind)
    return {mapping.header_hash: list(map(ColumnRole, mapping.roles)) for mapping in session.scalars(query)}


def _check_sheets(best_layout: Layout, layouts: list[Layout]) -> Problem | None:
    """Sheets with the same columns hold other months, companies or parts, so none is chosen silently."""
    names = [layout.sheet.name for layout in layouts if layout.indexes.keys() == best_layout.indexes.keys()]
    if len(names) == 1 or best_layout.list_missing_columns():
        return None
    return Problem(
        code="ambiguous_sheet", message=f"Several sheets could be imported: {join_names(names)}. Choose one."
    )


def _check_corrections(layout: Layout, options: ImportOptions) -> Problem | None:
    roles = list(options.column_roles.values())
    for index, role in options.column_roles.items():
        if not 0 <= index < len(layout.columns):
            return Problem(code="invalid_column", message=f"The file has only {len(layout.columns)} columns.")
        if role not in ROLE_LABELS[layout.kind]:
            return Problem(code="invalid_column", message=f"This kind of import has no {role} column.")
        if role is not ColumnRole.IGNORED and roles.count(role) > 1:
            message = f'Only one column can be "{ROLE_LABELS[layout.kind][role]}".'
            return Problem(code="invalid_column", message=message)
    return None


def _check_columns(layout: Layout) -> Problem | None:
    missing_columns = layout.list_missing_columns()
    if not missing_columns:
        return None
    headers = join_names([column.header for column in layout.columns if column.header])
    message = (
        f"No column was recognized for {' or '.join(missing_columns)}. Row {len(layout.leading_rows)} was "
        f"read as the header: {headers}. Choose what each column holds."
    )
    return Problem(code="missing_columns", message=message)


def _check_repeated_headers(layout: Layout) -> Problem | None:
    """A second such column holds another period, or the accounts of a table with two sides."""
    roles = (ColumnRole.ACCOUNT, ColumnRole.DEBIT, ColumnRole.AMOUNT)
    chosen_columns = [layout.columns[layout.indexes[role]] for role in roles if role in layout.indexes]
    ignored_columns = [column for column in layout.columns if column.index not in layout.indexes.values()]
    for chosen, other in product(chosen_columns, ignored_columns):
        has_same_header = chosen.header and normalize_key(chosen.header) == normalize_key(other.header)
        if has_same_header and other.values and other.values != chosen.values and not other.holds_sides:
            letters = " and ".join(map(format_column_letter, sorted((chosen.index, other.index))))
            message = f'Columns {letters} are both headed "{chosen.header}". Choose the columns to import.'
            return Problem(code="ambiguous_columns", message=message)
    return None


def _describe_columns(layout: Layout) -> list[ColumnPreview]:
    return [
        ColumnPreview(
            index=column.index,
            letter=format_column_letter(column.index),
            header=column.header,
            role=layout.get_role(column.index),
            sample_values=[clean_text(value)[:80] for value in column.values[:_PREVIEW_VALUE_COUNT]],
        )
        for column in layout.columns
        if column.header or column.values
    ]
