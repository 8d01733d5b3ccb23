"""Settings, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that use only the database."""

    # An empty STORAGE_DIRECTORY would otherwise mean each process's working directory.
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    secret_key: SecretStr = Field(min_length=32)
    storage_directory: Path = Field(default_factory=lambda: Path.home() / ".local/share/tieout")
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_from: str = "Tieout <tieout@localhost>"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
