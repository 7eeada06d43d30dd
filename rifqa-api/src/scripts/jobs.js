import { createAuthJobs } from './auth.jobs.js';
import { createBankJobs } from './bank.jobs.js';
import { createCardDistributionJobs } from './cardDistribution.jobs.js';

const JOB_FACTORIES = [createAuthJobs, createBankJobs, createCardDistributionJobs];

/** Returns every background job. config/jobQueue.js describes a job. */
export function createJobs(dependencies) {
  return JOB_FACTORIES.flatMap((createFeatureJobs) => createFeatureJobs(dependencies));
}
