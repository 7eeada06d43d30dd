import { formatCode } from 'rifqa-core';
import { isolateLtr } from '../../services/formatters';
import { AppText } from './AppText';

/** Shows a card code, card number or order code left-to-right. 8 characters show as two groups. */
export function CodeText({ code, variant = 'heading', ...props }) {
  return (
    <AppText selectable variant={variant} style={{ letterSpacing: 2 }} {...props}>
      {isolateLtr(code.length === 8 ? formatCode(code) : code)}
    </AppText>
  );
}
