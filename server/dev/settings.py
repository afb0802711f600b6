from pydantic import Field, SecretStr

from maju.settings import CommaSeparated, Settings


class DevelopmentSettings(Settings):
    database_url: str = "postgresql://localhost/maju_dev"
    secret_key: SecretStr = SecretStr("development-secret-key-not-for-production")
    cors_origins: CommaSeparated = Field(default=["*"])
    log_level: str = "WARNING"
