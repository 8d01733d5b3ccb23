"""The words that pages use for enum values, counts and the result of an action."""

from tieout.auth.models import Role
from tieout.ledger.group_types import Category, GroupType

ROLE_LABELS = {
    Role.MAKER: "Maker",
    Role.CHECKER: "Checker",
    Role.VIEWER: "Viewer",
    Role.ADMIN: "Administrator",
}

ROLE_DESCRIPTIONS = {
    Role.MAKER: "Prepares reconciliations and submits them.",
    Role.CHECKER: "Approves or returns submitted work.",
    Role.VIEWER: "Reads status, variances and insights.",
    Role.ADMIN: "Manages every company and user on this site. Cannot use the app.",
}

CATEGORY_LABELS = {
    Category.ASSET: "Assets",
    Category.LIABILITY: "Liabilities",
    Category.EQUITY: "Equity",
    Category.INCOME: "Income",
    Category.EXPENSE: "Expenses",
}

GROUP_TYPE_LABELS = {group_type: group_type.replace("_", " ").capitalize() for group_type in GroupType} | {
    GroupType.GST_INPUT: "GST input",
    GroupType.GST_OUTPUT: "GST output",
    GroupType.TDS_PAYABLE: "TDS payable",
    GroupType.SHORT_TERM_DEBT: "Short-term debt",
    GroupType.LONG_TERM_DEBT: "Long-term debt",
    GroupType.OTHER_NON_CURRENT_ASSET: "Other non-current asset",
    GroupType.OTHER_NON_CURRENT_LIABILITY: "Other non-current liability",
}

# A redirect names its notice by key, so that a link cannot put its own text on a page.
NOTICES = {
    "accounts_moved": "Accounts moved. Later imports keep this mapping.",
    "company_created": "Company created. Next, import its trial balance.",
    "corrections_saved": "Corrections saved. Check the new preview: nothing is imported until you confirm.",
    "invitation_sent": "The instructions are on their way.",
    "password_changed": "Your password is set. Sign in with it.",
    "saved": "Changes saved.",
    "signed_out": "You are signed out.",
    "upload_discarded": "Upload discarded. Nothing was imported.",
    "user_created": "User added. They are being emailed instructions for setting a password.",
    "user_deactivated": "User deactivated and signed out everywhere.",
    "user_reactivated": "User reactivated.",
}


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    return f"{count:,} {singular if count == 1 else plural or f'{singular}s'}"
