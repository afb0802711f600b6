from maju.jobs.registry import JOBS


class ManualJobQueue:
    """Holds queued jobs until a test runs them."""

    def __init__(self):
        self.pending = []

    async def enqueue(self, job, record_id):
        assert job in JOBS, f"{job.__name__} is missing from JOBS"
        self.pending.append((job, record_id))

    async def run_pending(self, context):
        while self.pending:
            job, record_id = self.pending.pop(0)
            await job(context, record_id)
