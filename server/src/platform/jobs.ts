import type {FastifyBaseLogger} from 'fastify';

/**
 * Timed work. It finds what is due in stored rows and marks it done inside one `store.write`, so it
 * survives a restart and happens once however many nodes run it.
 */
export interface Job {
  name: string;
  everyMs: number;
  run(): Promise<unknown>;
}

export function startJobs(jobs: Job[], log: FastifyBaseLogger) {
  const running = new Map<Job, Promise<unknown>>();

  function run(job: Job) {
    const current =
      running.get(job) ??
      job
        .run()
        .catch((error: unknown) =>
          log.error({err: error}, `Job failed: ${job.name}`),
        )
        .finally(() => running.delete(job));
    running.set(job, current);
    return current;
  }

  const timers = jobs.map(job => setInterval(() => void run(job), job.everyMs));
  jobs.forEach(job => void run(job));

  return {
    /** Runs every job afresh, as is needed after the clock has been moved. */
    async runNow() {
      await Promise.all(running.values());
      await Promise.all(jobs.map(run));
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}
