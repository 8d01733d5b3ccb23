"""The maker and checker workflow of a GL group in one period."""
