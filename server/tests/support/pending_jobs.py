"""Records whose background job is pending."""

from maju.conversations.tasks import MIN_SUMMARY_UTTERANCE_COUNT
from tests.support.sync import build_conversation, build_utterance, create_record, pull_changes, push_batch


async def request_summary(user):
    """Save a conversation that is long enough to summarize, and return it."""
    conversation = await create_record(user, "conversations", build_conversation())
    utterances = [build_utterance() for _ in range(MIN_SUMMARY_UTTERANCE_COUNT)]
    await push_batch(user, "utterances", "create", utterances, parent=conversation)
    await push_batch(user, "conversations", "update", [{"id": conversation["id"], "summaryState": "pending"}])
    return conversation


async def get_summary_state(user, conversation):
    conversations = (await pull_changes(user))["conversations"]
    return next(item["summaryState"] for item in conversations if item["id"] == conversation["id"])


async def request_song(user):
    return (await user.client.post("/songs", json={"lyrics": "Happy birthday", "style": "pop"})).json()


async def get_song_state(user, song):
    return (await user.client.get(f"/songs/{song['id']}")).json()["state"]
