"""Builds records and exchanges them with the server as a device does."""

from collections import defaultdict
from uuid import uuid4

CREATED_AT = "2027-01-11T09:12:00Z"


def build_glossary(**fields):
    return {"id": str(uuid4()), "name": "Shipyard", "active": True, "createdAt": CREATED_AT, **fields}


def build_term(**fields):
    pair = {"sourceLang": "ko", "sourceText": "용접", "targetLang": "en", "targetText": "welding"}
    return {"id": str(uuid4()), **pair, "note": None, "createdAt": CREATED_AT, **fields}


def build_memory(**fields):
    content = {"kind": "fact", "text": "Does not eat pork", "source": "manual"}
    return {"id": str(uuid4()), **content, "createdAt": CREATED_AT, **fields}


def build_conversation(**fields):
    content = {"mode": "onePhone", "languages": ["en", "ko"], "title": "Inspection", "summaryLanguage": "en"}
    return {
        "id": str(uuid4()),
        **content,
        "utteranceCount": 0,
        "durationMs": 0,
        "createdAt": CREATED_AT,
        **fields,
    }


def build_utterance(**fields):
    content = {"sourceLang": "ko", "text": "확인해 주세요.", "translations": {"en": "Please check."}}
    return {"id": str(uuid4()), **content, "startedAt": CREATED_AT, "durationMs": 1500, **fields}


async def push_batch(user, collection, operation, records, *, parent=None, batch_id=None):
    """Return the refusal code by record id."""
    batch = {
        "id": str(batch_id or uuid4()),
        "collection": collection,
        "parentId": parent and parent["id"],
        "operation": operation,
        "records": records,
    }
    response = await user.client.post("/sync/changes", json=batch)
    assert response.status_code == 200, response.text
    return {refusal["recordId"]: refusal["code"] for refusal in response.json()["refusals"]}


async def create_record(user, collection, record, *, parent=None):
    assert await push_batch(user, collection, "create", [record], parent=parent) == {}
    return record


async def pull_changes(user, cursor=0):
    """Return all pages after cursor as one."""
    changes = defaultdict(list)
    while True:
        page = (await user.client.get("/sync/changes", params={"cursor": cursor})).json()
        cursor, has_more = page.pop("cursor"), page.pop("hasMore")
        for name, records in page.items():
            changes[name] += records
        if not has_more:
            return {**changes, "cursor": cursor}
