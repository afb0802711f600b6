from uuid import uuid4

from maju.glossaries.models import Glossary, Term
from maju.sync.records import lock_records, save_records


async def create_glossary(context, owner_id, terms, target_language="en"):
    """Store an active glossary. terms maps Korean texts to texts in target_language."""
    glossary = Glossary(id=uuid4(), owner_id=owner_id, name="Shipyard")
    rows = [
        Term(
            owner_id=owner_id,
            glossary_id=glossary.id,
            source_lang="ko",
            source_text=source_text,
            target_lang=target_language,
            target_text=target_text,
        )
        for source_text, target_text in terms.items()
    ]
    async with context.database.begin() as session:
        await lock_records(session, owner_id)
        await save_records(session, owner_id, [glossary])
        await session.flush()
        await save_records(session, owner_id, rows)
    return glossary.id
