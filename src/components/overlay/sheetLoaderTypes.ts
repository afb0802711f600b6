import type { ComponentType } from 'react';

import type { SheetProps } from './PresentedSheet';

export interface SheetLoader {
  /** Downloads the sheet ahead of its first use, so that it opens offline. */
  load(): void;
  Component: ComponentType<SheetProps>;
}
