import { defineCustomElement } from 'ionicons/components/ion-icon.js';
import { createElement } from 'react';

defineCustomElement();

interface IconProps {
  /** An export of `ionicons/icons`. */
  icon: string;
  size?: number;
}

/** Decorative: the control or text beside it carries the name. */
export default function Icon({ icon, size = 20 }: IconProps) {
  return createElement('ion-icon', {
    icon,
    'aria-hidden': 'true',
    style: { fontSize: size, flex: 'none' },
  });
}
