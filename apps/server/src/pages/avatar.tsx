import { getAvatarPaletteName, getInitials } from '@repo/design-tokens';
import type { JSX } from 'hono/jsx/jsx-runtime';

export function Avatar({ name }: { name: string }): JSX.Element {
  return (
    <span class={`avatar ${getAvatarPaletteName(name)}`} aria-hidden="true">
      {getInitials(name)}
    </span>
  );
}
