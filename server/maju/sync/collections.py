"""What sync needs to know about each kind of record."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any, Literal

from sqlalchemy.orm import QueryableAttribute

from maju.conversations.models import Conversation, Utterance
from maju.conversations.schemas import MAX_UTTERANCES_PER_CONVERSATION, ConversationFields, UtteranceFields
from maju.glossaries.models import Glossary, Term
from maju.glossaries.schemas import MAX_TERMS_PER_GLOSSARY, GlossaryFields, TermFields
from maju.memories.models import Memory
from maju.memories.schemas import MemoryFields
from maju.schemas import ApiModel
from maju.sync.models import SyncedRecord

CollectionName = Literal["conversations", "utterances", "glossaries", "terms", "memories"]
IdColumn = QueryableAttribute[Any]


@dataclass(frozen=True, kw_only=True, eq=False)
class Parent:
    """Deleting a parent deletes its children, on the server and on devices, with one tombstone."""

    collection: "Collection"
    id_column: IdColumn
    max_child_count: int
    limit_code: str
    # A column of the parent that every change to its children increments.
    revision_column: QueryableAttribute[int] | None = None


@dataclass(frozen=True, kw_only=True, eq=False)
class Collection:
    name: CollectionName
    model: type[SyncedRecord]
    owner_column: IdColumn
    # Validates a created record, and an edited record as a whole.
    fields_schema: type[ApiModel]
    editable_fields: frozenset[str] = frozenset()
    # Column values that accompany any edit from a device.
    edit_values: Mapping[str, object] = field(default_factory=dict)
    # Its value survives in the record's tombstone.
    source_column: IdColumn | None = None
    parent: Parent | None = None


CONVERSATIONS = Collection(
    name="conversations",
    model=Conversation,
    owner_column=Conversation.owner_id,
    fields_schema=ConversationFields,
    editable_fields=frozenset({"title", "summary_state", "summary_language"}),
    source_column=Conversation.room_id,
)

UTTERANCES = Collection(
    name="utterances",
    model=Utterance,
    owner_column=Utterance.owner_id,
    fields_schema=UtteranceFields,
    parent=Parent(
        collection=CONVERSATIONS,
        id_column=Utterance.conversation_id,
        max_child_count=MAX_UTTERANCES_PER_CONVERSATION,
        limit_code="note_too_long",
    ),
)

GLOSSARIES = Collection(
    name="glossaries",
    model=Glossary,
    owner_column=Glossary.owner_id,
    fields_schema=GlossaryFields,
    editable_fields=frozenset({"name", "active"}),
)

TERMS = Collection(
    name="terms",
    model=Term,
    owner_column=Term.owner_id,
    fields_schema=TermFields,
    editable_fields=frozenset({"source_lang", "source_text", "target_lang", "target_text", "note"}),
    parent=Parent(
        collection=GLOSSARIES,
        id_column=Term.glossary_id,
        max_child_count=MAX_TERMS_PER_GLOSSARY,
        limit_code="glossary_full",
        revision_column=Glossary.terms_revision,
    ),
)

MEMORIES = Collection(
    name="memories",
    model=Memory,
    owner_column=Memory.user_id,
    fields_schema=MemoryFields,
    editable_fields=frozenset({"kind", "text", "date", "recurring", "occasion"}),
    edit_values={"is_edited": True},
    source_column=Memory.source_message_id,
)

COLLECTIONS = {
    collection.name: collection for collection in (CONVERSATIONS, UTTERANCES, GLOSSARIES, TERMS, MEMORIES)
}
