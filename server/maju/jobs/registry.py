"""Every job that the worker runs."""

from datetime import timedelta

from maju.accounts.tasks import purge_account, purge_expired_email_challenges, requeue_account_purges
from maju.billing.tasks import recheck_due_subscriptions
from maju.calls.tasks import remove_expired_call_members
from maju.companion.tasks import extract_user_memories, queue_missed_extractions
from maju.conversations.tasks import enqueue_waiting_summaries, summarize_conversation
from maju.health.tasks import record_scheduler_run
from maju.jobs.queue import Job, PeriodicJob
from maju.jobs.tasks import purge_consumed_messages
from maju.limits.tasks import purge_expired_rate_windows
from maju.rooms.tasks import end_idle_rooms, release_timed_out_participants
from maju.songs.tasks import advance_song, poll_pending_songs

JOBS: list[Job] = [
    advance_song,
    extract_user_memories,
    summarize_conversation,
    purge_account,
]

# The schedule restarts with the scheduler, so no interval exceeds an hour.
PERIODIC_JOBS: dict[PeriodicJob, timedelta] = {
    purge_expired_email_challenges: timedelta(minutes=10),
    requeue_account_purges: timedelta(minutes=10),
    end_idle_rooms: timedelta(minutes=1),
    enqueue_waiting_summaries: timedelta(seconds=10),
    poll_pending_songs: timedelta(seconds=5),
    queue_missed_extractions: timedelta(minutes=1),
    purge_consumed_messages: timedelta(minutes=10),
    purge_expired_rate_windows: timedelta(minutes=10),
    recheck_due_subscriptions: timedelta(minutes=1),
    record_scheduler_run: timedelta(seconds=30),
    release_timed_out_participants: timedelta(seconds=30),
    remove_expired_call_members: timedelta(seconds=30),
}
