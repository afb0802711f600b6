import type { SheetProps } from './overlay/PresentedSheet';
import { sheetLoader } from './overlay/sheetLoader';
import { useIsPresent } from './overlay/useIsPresent';

/** A bottom sheet whose children are mounted only while it is on screen. */
export function Sheet(props: SheetProps) {
  return useIsPresent(props.isVisible) ? <sheetLoader.Component {...props} /> : null;
}
