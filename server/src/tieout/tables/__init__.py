"""Reads CSV, XLSX and XLS files as rows of cells, and cells as amounts and dates."""
