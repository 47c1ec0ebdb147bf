import { colors } from '@/theme';
import type { IconProps } from './Icon';

/** Drawn by a stylesheet that the build makes from the names in the source, so write each name whole. */
export function Icon({ name, size = 20, color = colors.muted }: IconProps) {
  return (
    <span
      aria-hidden
      data-icon={name}
      style={{
        position: 'relative',
        display: 'flex',
        flexShrink: 0,
        width: size,
        height: size,
        fontSize: size,
        color,
      }}
    />
  );
}
