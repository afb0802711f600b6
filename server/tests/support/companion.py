"""A scriptable Companion, and the requests that the chat screen makes."""

from dev.fakes.companion import FakeCompanion
from maju.engines.companion import MemoryProposal
from tests.support.sync import pull_changes


class ScriptedCompanion(FakeCompanion):
    """Records its input. Each attribute, once set, replaces the fake's own answer."""

    def __init__(self, controls):
        super().__init__(controls)
        self.prompts = []
        self.extracted_texts = []
        self.reply = None
        self.proposals = None
        self.word_proposal = None
        self.riddles = []
        # Awaited while the model "works", to interleave another request or raise an error.
        self.during_extraction = None

    async def stream_reply(self, messages):
        self.prompts.append(messages)
        if self.reply is not None:
            yield self.reply
            return
        async for delta in super().stream_reply(messages):
            yield delta

    async def extract_memories(self, statements, known_memories):
        self.extracted_texts += [statement.text for statement in statements]
        if self.during_extraction:
            await self.during_extraction(statements)
        return self.proposals or await super().extract_memories(statements, known_memories)

    async def propose_words(self, language, played_words, initials):
        return self.word_proposal or await super().propose_words(language, played_words, initials)

    async def create_riddle(self, language, used_answers):
        return self.riddles.pop(0) if self.riddles else await super().create_riddle(language, used_answers)

    def get_last_prompt_text(self):
        return "\n".join(message.text for message in self.prompts[-1])


def build_proposal(quote, text, **fields):
    defaults = {"statement_index": 0, "date": None, "known_memory_index": None}
    return MemoryProposal(quote=quote, text=text, **(defaults | fields))


async def send_message(user, text, **fields):
    body = {"text": text, "localDate": "2027-01-11", **fields}
    response = await user.client.post("/companion/messages", json=body)
    assert response.status_code == 200, response.text
    return response.json()


async def list_message_texts(user):
    return [message["text"] for message in (await user.client.get("/companion/messages")).json()["messages"]]


async def extract_memories(user):
    response = await user.client.post("/companion/extract")
    assert response.status_code == 200, response.text
    return response.json()["memories"]


async def send_and_extract(user, text, **fields):
    await send_message(user, text, **fields)
    return await extract_memories(user)


async def list_memories(user):
    return (await pull_changes(user))["memories"]
