"""Seeded random traffic from two devices, checked against a model of the merge rules."""

import random
from dataclasses import dataclass, field
from uuid import uuid4

import pytest

from tests.support.sync import build_glossary, pull_changes, push_batch

STEP_COUNT = 80


@dataclass
class Device:
    cursor: int = 0
    records: dict = field(default_factory=dict)
    sent_batches: list = field(default_factory=list)

    async def pull_records(self, user):
        changes = await pull_changes(user, self.cursor)
        self.cursor = changes["cursor"]
        self.records |= {record["id"]: record for record in changes["glossaries"]}
        for tombstone in changes["tombstones"]:
            self.records.pop(tombstone["recordId"], None)


def choose_change(generator, device):
    """Choose among the records that the device knows, which may be out of date."""
    operation = generator.choice(["create", "update", "update", "update", "delete"])
    if operation == "create" or not device.records:
        return "create", build_glossary()
    edit = generator.choice([{"name": str(generator.random())}, {"active": generator.random() < 0.5}])
    return operation, {"id": generator.choice(list(device.records)), **edit}


def apply_to_model(expected_records, operation, record):
    if operation == "create":
        expected_records[record["id"]] = dict(record)
    elif operation == "delete":
        expected_records.pop(record["id"], None)
    elif record["id"] in expected_records:
        expected_records[record["id"]] |= record


@pytest.mark.parametrize("seed", range(5))
async def test_two_devices_converge_despite_resent_batches(user, seed):
    generator = random.Random(seed)
    devices = [Device(), Device()]
    expected_records = {}

    for _ in range(STEP_COUNT):
        device = generator.choice(devices)
        action = generator.choice(["change", "change", "pull", "resend"])
        if action == "pull":
            await device.pull_records(user)
            continue
        if action == "resend" and device.sent_batches:
            batch_id, operation, record = generator.choice(device.sent_batches)
        else:
            batch_id, (operation, record) = uuid4(), choose_change(generator, device)
            device.sent_batches.append((batch_id, operation, record))
            apply_to_model(expected_records, operation, record)
        assert await push_batch(user, "glossaries", operation, [record], batch_id=batch_id) == {}

    for device in devices:
        await device.pull_records(user)
        assert device.records == expected_records
