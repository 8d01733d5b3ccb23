"""Reads the text and tables of PDF files, images and spreadsheets."""
