from dataclasses import replace

import pytest

from maju.engines.store_receipt_verifier import StoreReceiptVerifier
from tests.support.app_store import MockAppStore
from tests.support.google_play import MockGooglePlay


@pytest.fixture
def app_store():
    return MockAppStore()


@pytest.fixture
def google_play():
    return MockGooglePlay()


@pytest.fixture
def engines(engines, app_store, google_play):
    clients = {"appStore": app_store.create_client(), "googlePlay": google_play.create_client()}
    return replace(engines, receipt_verifier=StoreReceiptVerifier(clients))
