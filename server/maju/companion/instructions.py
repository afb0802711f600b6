from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from maju.companion.models import Instruction
from maju.context import AppContext
from maju.database import get_current_time


async def load_instructions(context: AppContext, user_id: UUID) -> str:
    async with context.database() as session:
        instruction = await session.get(Instruction, user_id)
    return instruction.text if instruction else ""


async def save_instructions(context: AppContext, user_id: UUID, text: str) -> None:
    values = {"text": text, "updated_at": get_current_time()}
    async with context.database.begin() as session:
        await session.execute(
            insert(Instruction)
            .values(user_id=user_id, **values)
            .on_conflict_do_update(index_elements=[Instruction.user_id], set_=values)
        )
