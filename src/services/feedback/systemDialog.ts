import { createEmitter } from '../../utils/createEmitter';

const visibilityChanges = createEmitter<boolean>();

/** The listener receives true when a picker or share sheet opens, and false when it closes. */
export const subscribeToSystemDialog = visibilityChanges.subscribe;

/** Every picker and share sheet opens through this, because the app's overlays would cover it on iOS. */
export async function withSystemDialog<Result>(presentDialog: () => Promise<Result>): Promise<Result> {
  visibilityChanges.emit(true);
  try {
    return await presentDialog();
  } finally {
    visibilityChanges.emit(false);
  }
}
