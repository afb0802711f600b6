"""STUN and TURN addresses, with short-lived TURN credentials in coturn's use-auth-secret format."""

import base64
import hmac
from datetime import timedelta
from uuid import UUID

from maju.calls.schemas import IceServer
from maju.database import get_current_time
from maju.settings import Settings

# A call that outlasts its credential reconnects and receives a new one.
TURN_CREDENTIAL_LIFETIME = timedelta(hours=2)


def create_ice_servers(settings: Settings, member_id: UUID) -> list[IceServer]:
    servers = [IceServer(urls=settings.stun_urls)] if settings.stun_urls else []
    if settings.turn_urls and settings.turn_secret:
        username = f"{int((get_current_time() + TURN_CREDENTIAL_LIFETIME).timestamp())}:{member_id}"
        digest = hmac.digest(settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1")
        credential = base64.b64encode(digest).decode()
        servers.append(IceServer(urls=settings.turn_urls, username=username, credential=credential))
    return servers
