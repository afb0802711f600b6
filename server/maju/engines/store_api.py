"""What the App Store and Google Play clients have in common."""

from dataclasses import dataclass

import httpx
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from maju.engines.engine_client import convert_http_errors
from maju.engines.errors import EngineError
from maju.engines.receipt_verifier import InvalidReceiptError

UNKNOWN_PURCHASE_STATUS_CODES = (400, 404, 410)


@dataclass(frozen=True, kw_only=True)
class StoreProduct:
    application_id: str
    product_id: str
    allows_test_purchases: bool


class StoreModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


async def request_purchase(http_client: httpx.AsyncClient, method: str, url: str, token: str) -> bytes:
    """Call a store route that names one purchase. Only an unknown purchase counts as a refusal."""
    with convert_http_errors():
        response = await http_client.request(method, url, headers={"Authorization": f"Bearer {token}"})
    if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES:
        raise InvalidReceiptError(f"the store does not know the purchase (HTTP {response.status_code})")
    if not response.is_success:
        raise EngineError(f"the store returned HTTP {response.status_code}")
    return response.content
