import { IconButton } from '../../../components/forms/IconButton';
import { useAddEntryAction } from '../finance.hooks';

export function AddEntryButton() {
  const action = useAddEntryAction();
  return action ? <IconButton isPrimary {...action} /> : null;
}
