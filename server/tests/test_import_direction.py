import re
from pathlib import Path

import pytest

import tieout

SOURCE_DIRECTORY = Path(tieout.__file__).parent
LAYERS = [
    ["migrations", "jobs", "notifications", "audit", "tables"],
    ["companies", "documents"],
    ["auth"],
    ["ledger", "live_updates"],
    ["variances", "reconciliations", "statements"],
    ["imports", "attachments"],
    ["matching"],
    ["insights"],
    ["workpapers", "assistant"],
    ["admin"],
]
LAYER_INDEX_BY_PACKAGE = {package: index for index, layer in enumerate(LAYERS) for package in layer}
PACKAGES = sorted(path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py"))


def list_imported_packages(package):
    source = "\n".join(path.read_text() for path in (SOURCE_DIRECTORY / package).rglob("*.py"))
    imported_names = re.findall(r"^\s*(?:from|import) tieout\.(\w+)", source, re.MULTILINE)
    return {name for name in imported_names if name in PACKAGES and name != package}


@pytest.mark.parametrize("package", PACKAGES)
def test_package_imports_only_from_lower_layers(package):
    layer_index = LAYER_INDEX_BY_PACKAGE[package]

    violations = [
        name for name in list_imported_packages(package) if LAYER_INDEX_BY_PACKAGE[name] >= layer_index
    ]

    assert violations == []
