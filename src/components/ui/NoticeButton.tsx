import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';

/** A button on the tinted surface of a `Notice`. */
export function NoticeButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button {...props} variant="outline" size="small" className="grow bg-card" />;
}
