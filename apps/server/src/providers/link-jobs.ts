import PgBoss from 'pg-boss';
import { runWithLock, type Database } from '../database/database';

const SYNC_QUEUE = 'sync-link';
const SCHEDULE_QUEUE = 'enqueue-due-links';
/** Below the size of the connection pool, because a token refresh holds a connection. */
const CONCURRENT_SYNC_COUNT = 4;

export interface LinkJobHandlers {
  syncLink: (linkId: string) => Promise<void>;
  /** Called once a minute, on one instance. */
  enqueueDueLinks: () => Promise<void>;
  reportError: (error: unknown) => void;
}

/** The queue of link syncs, shared by all instances. A link has at most one job, waiting or running. */
export interface LinkJobs {
  /** Call before the other methods. */
  startWorkers(handlers: LinkJobHandlers): Promise<void>;
  /** Waits up to 30 s for running jobs; another instance repeats those that do not finish. */
  stopWorkers(): Promise<void>;
  enqueueJobs(linkIds: readonly string[]): Promise<void>;
  deleteJob(linkId: string): Promise<void>;
}

async function createQueues(boss: PgBoss): Promise<void> {
  await boss.start();
  // These retries only recover the job of an instance that died; the link schedules all others.
  await boss.createQueue(SYNC_QUEUE, {
    name: SYNC_QUEUE,
    expireInSeconds: 15 * 60,
    retryLimit: 100,
    retryDelay: 60,
  });
  await boss.createQueue(SCHEDULE_QUEUE, { name: SCHEDULE_QUEUE, policy: 'short', retryLimit: 0 });
  await boss.schedule(SCHEDULE_QUEUE, '* * * * *');
}

/** A job has the id of its link, so the primary key refuses a second one. A finished job is deleted to free the id. */
export function createLinkJobs(database: Database): LinkJobs {
  const boss = new PgBoss({ db: { executeSql: (text, values) => database.$client.query(text, values) } });
  const deleteJob = (linkId: string): Promise<void> => boss.deleteJob(SYNC_QUEUE, linkId);
  return {
    async startWorkers({ syncLink, enqueueDueLinks, reportError }) {
      async function runJob({ id }: PgBoss.Job<unknown>): Promise<void> {
        await syncLink(id).catch(reportError);
        await deleteJob(id);
      }

      boss.on('error', reportError);
      // Instances that create the queues at the same time deadlock.
      await runWithLock(database, 'job-queues', () => createQueues(boss));
      await boss.work(SCHEDULE_QUEUE, enqueueDueLinks);
      await boss.work(SYNC_QUEUE, { batchSize: CONCURRENT_SYNC_COUNT, pollingIntervalSeconds: 0.5 }, (jobs) =>
        Promise.all(jobs.map(runJob)),
      );
    },
    stopWorkers: () => boss.stop(),
    async enqueueJobs(linkIds) {
      if (linkIds.length > 0) await boss.insert(linkIds.map((id) => ({ id, name: SYNC_QUEUE })));
    },
    deleteJob,
  };
}
