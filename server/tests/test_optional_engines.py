"""A production server may run without songs, calls, email and billing."""

from dataclasses import replace

import pytest

from tests.support.accounts import EMAIL, start_linking


@pytest.fixture
def engines(engines):
    return replace(engines, song_maker=None, call_media=None, mailer=None, receipt_verifier=None)


async def test_capabilities_report_each_feature_as_off(anonymous_client):
    features = (await anonymous_client.get("/capabilities")).json()["features"]

    assert features == {"songs": False, "calls": False, "email": False, "billing": False}


async def test_song_is_refused(user):
    response = await user.client.post("/songs", json={"lyrics": "Happy birthday", "style": "pop"})

    assert (response.status_code, response.json()["code"]) == (503, "songs_unavailable")


async def test_email_linking_is_refused(user):
    response = await start_linking(user, EMAIL)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


async def test_receipt_is_refused(user):
    submission = {"store": "appStore", "receipt": "receipt", "isRestore": False}

    response = await user.client.post("/billing/receipts", json=submission)

    assert (response.status_code, response.json()["code"]) == (503, "billing_unavailable")
