import { Icon } from '@/components/Icon';
import { colors } from '@/theme';

export type Ticked = boolean | 'mixed';

export function Tick({ ticked, size }: { ticked: Ticked; size: number }) {
  if (!ticked) return <Icon name="radio-button-unchecked" size={size} />;
  return (
    <Icon
      name={ticked === 'mixed' ? 'remove-circle-outline' : 'check-circle'}
      size={size}
      color={colors.orange}
    />
  );
}
