import { PresentedSheet } from './PresentedSheet';
import type { SheetLoader } from './sheetLoaderTypes';

/** Phones have one bundle, so there is nothing to download. */
export const sheetLoader: SheetLoader = { load() {}, Component: PresentedSheet };
