import time, statistics
from uuid import uuid4
from sqlalchemy import insert, text
from maju.companion.models import *
from maju.memories.models import Memory
from tests.support.companion import *
async def test_perf(user, context, companion):
    companion.reply="Hello there"
    async with context.database.begin() as s:
        ids=[uuid4() for _ in range(10000)]
        rows=[]
        for i in ids:
            rows+= [dict(id=i,user_id=user.id,role="user",text="hello there friend",language="en",reply_to_id=None),dict(id=uuid4(),user_id=user.id,role="ai",text="hi hi",language="en",reply_to_id=i)]
        await s.execute(insert(CompanionMessage),rows)
        await s.execute(insert(Memory),[dict(id=uuid4(),user_id=user.id,kind="fact",text=f"Watched episode {i} of the drama, 고양이 이름은 나비",source="auto",sync_version=i,date_json={"month":1+i%12,"day":1+i%28} if i%10==0 else None) for i in range(2000)])
        await s.execute(text("analyze"))
    for name,f in [("list",lambda:user.client.get("/companion/messages")),("send",lambda:send_message(user,"What should I cook for my sister this weekend? 고양이가 아파요")),("send+extract",lambda:send_and_extract(user,f"I like {uuid4().hex}"))]:
        w=[];c=[]
        for _ in range(15):
            a,b=time.perf_counter(),time.process_time(); await f(); w.append(time.perf_counter()-a); c.append(time.process_time()-b)
        print(name,"wall",round(statistics.median(w)*1000),"cpu",round(statistics.median(c)*1000))
    import cProfile,pstats
    p=cProfile.Profile(time.process_time);p.enable()
    for _ in range(5): await send_and_extract(user,f"I like {uuid4().hex} and what should I cook for my sister")
    p.disable();pstats.Stats(p).sort_stats("cumtime").print_stats("maju/(companion|memories|engines)/",14)
