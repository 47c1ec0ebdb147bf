import { Icon } from '@/components/Icon';
import { colors, tones } from '@/theme';

export type Ticked = boolean | 'mixed';

export function Tick({ ticked, size }: { ticked: Ticked; size: number }) {
  if (!ticked) return <Icon name="check-box-outline-blank" size={size} />;
  return ticked === 'mixed' ? (
    <Icon
      name="indeterminate-check-box"
      size={size}
      color={tones.orange.label}
    />
  ) : (
    <Icon name="check-box" size={size} color={colors.orange} />
  );
}
