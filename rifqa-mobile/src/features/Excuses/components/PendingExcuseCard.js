import { DecisionButtons } from '../../../components/forms/DecisionButtons';
import { useDecideExcuse } from '../excuses.hooks';
import { ExcuseCard } from './ExcuseCard';

/** A decision takes one tap, because it can be corrected from the decided list. */
export function PendingExcuseCard({ excuse }) {
  const decideExcuse = useDecideExcuse(excuse.id);
  return (
    <ExcuseCard excuse={excuse}>
      <DecisionButtons mutation={decideExcuse} />
    </ExcuseCard>
  );
}
