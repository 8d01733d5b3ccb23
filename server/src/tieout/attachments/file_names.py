"""Makes users' text safe as a file name on any platform."""

import re
import unicodedata
from pathlib import PureWindowsPath

from tieout.documents.file_types import FileType

# File systems allow 255 bytes. The rest is for an extension and a prefix.
_MAX_STEM_BYTES = 150
_RESERVED_CHARACTERS = re.compile(r'[<>:"/\\|?*]')
# Control characters, surrogates, and format characters such as the right-to-left override.
_INVISIBLE_CATEGORIES = ("Cc", "Cs", "Cf")


def sanitize_name(text: str) -> str:
    """Return `text` as one path component without an extension. It may be empty."""
    visible_text = "".join(
        character for character in text if unicodedata.category(character) not in _INVISIBLE_CATEGORIES
    )
    name = " ".join(_RESERVED_CHARACTERS.sub(" ", visible_text).split())
    return name.encode()[:_MAX_STEM_BYTES].decode(errors="ignore").strip(" .")


def build_file_name(client_name: str, file_type: FileType) -> str:
    """Give the name an extension that fits the content, so that no viewer opens it as another type."""
    path = PureWindowsPath(client_name)
    if path.suffix.lower() in file_type.extensions:
        return f"{sanitize_name(path.stem) or 'Attachment'}{path.suffix}"
    return f"{sanitize_name(path.name) or 'Attachment'}{file_type.extensions[0]}"
