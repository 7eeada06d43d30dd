import { DecisionButtons } from '../../../components/forms/DecisionButtons';
import { useDecidePhoneApproval } from '../auth.hooks';

export function PhoneDecisionButtons({ approvalId }) {
  return <DecisionButtons mutation={useDecidePhoneApproval(approvalId)} />;
}
