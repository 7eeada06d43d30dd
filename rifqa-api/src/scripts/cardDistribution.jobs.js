import { DELIVER_CODE_JOB, deliverCode } from '../features/CardDistribution/codeDelivery.js';

export function createCardDistributionJobs(dependencies) {
  return [
    {
      name: DELIVER_CODE_JOB,
      run: (payload, { job }) =>
        deliverCode(dependencies, payload, { isLastAttempt: job.attempts >= job.max_attempts }),
    },
  ];
}
