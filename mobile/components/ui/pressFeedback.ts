// How a browser shows a press. Not `:active`, which a touch screen shows late, or never for a quick tap.
import { PRESS } from '@/lib/theme';
import { reducedMotion } from '@/lib/theme/motion';
import { tapStyles } from './tapProps';

export function sink({ style }: HTMLElement): void {
  style.opacity = String(tapStyles.pressed.opacity);
  if (!reducedMotion.get()) style.scale = String(PRESS.scale);
}

export function rise({ style }: HTMLElement): void {
  style.opacity = style.scale = '';
}
