/**
 * Stores that register themselves before the first screen: those that work in the background,
 * and those with a `wipe` or `transfer` step, which must run even if their screen never opened.
 */
import './billingStore';
import './capabilitiesStore';
import './chatStore';
import './dialectStore';
import './interpreterDraftStore';
import './interpreterPreferencesStore';
import './profileStore';
import './remindersStore';
import './simultaneousStore';
import './rooms/roomPreferencesStore';
import './songsStore';
import './speechStore';
import './syncStore';
