"""Files that an administrator uploads, from their preview to their import."""
