"""Files attached to reconciliations and messages: upload, storage, download and extraction."""
