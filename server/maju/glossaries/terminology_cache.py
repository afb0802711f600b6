"""Keeps the term indexes of active glossaries in memory.

Each use reads the glossaries' terms_revision, so an edit through any process applies to the next turn.
"""

import asyncio
from collections import OrderedDict
from uuid import UUID

from sqlalchemy import select

from maju.database import Database
from maju.glossaries.models import Glossary, Term
from maju.glossaries.terminology import TermIndex, TermRecord

MAX_CACHED_TERM_COUNT = 300_000
# The cost of an index beyond its terms, so that small glossaries are evicted too.
INDEX_OVERHEAD_TERM_COUNT = 10


class TerminologyCache:
    def __init__(self, database: Database, max_term_count: int = MAX_CACHED_TERM_COUNT) -> None:
        self._database = database
        self._max_term_count = max_term_count
        self._entries: OrderedDict[UUID, tuple[int, TermIndex]] = OrderedDict()
        self._pending_builds: dict[tuple[UUID, int], asyncio.Task[TermIndex]] = {}

    async def load_active_indexes(self, owner_id: UUID) -> list[TermIndex]:
        """Return the indexes of the owner's active glossaries, newest first."""
        async with self._database() as session:
            glossaries = await session.execute(
                select(Glossary.id, Glossary.terms_revision)
                .where(Glossary.owner_id == owner_id, Glossary.active)
                .order_by(Glossary.created_at.desc(), Glossary.id)
            )
        return [await self._load_index(glossary_id, revision) for glossary_id, revision in glossaries]

    async def _load_index(self, glossary_id: UUID, revision: int) -> TermIndex:
        cached_revision, index = self._entries.get(glossary_id, (None, None))
        if index is not None and cached_revision == revision:
            self._entries.move_to_end(glossary_id)
            return index
        key = (glossary_id, revision)
        if key not in self._pending_builds:
            self._pending_builds[key] = asyncio.create_task(self._build_index(glossary_id, revision))
            self._pending_builds[key].add_done_callback(lambda _: self._pending_builds.pop(key))
        # Other requests share the build, so one cancelled caller must not cancel it.
        return await asyncio.shield(self._pending_builds[key])

    async def _build_index(self, glossary_id: UUID, revision: int) -> TermIndex:
        async with self._database() as session:
            rows = await session.execute(
                select(Term.source_lang, Term.source_text, Term.target_lang, Term.target_text)
                .where(Term.glossary_id == glossary_id)
                .order_by(Term.created_at.desc(), Term.id)
            )
        index = await asyncio.to_thread(lambda: TermIndex([TermRecord(*row) for row in rows]))
        self._entries[glossary_id] = (revision, index)
        self._entries.move_to_end(glossary_id)
        self._evict_oldest_indexes()
        return index

    def _evict_oldest_indexes(self) -> None:
        term_count = sum(index.term_count + INDEX_OVERHEAD_TERM_COUNT for _, index in self._entries.values())
        while term_count > self._max_term_count and len(self._entries) > 1:
            _, (_, index) = self._entries.popitem(last=False)
            term_count -= index.term_count + INDEX_OVERHEAD_TERM_COUNT
