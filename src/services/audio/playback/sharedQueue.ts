import { getAudioRoute } from '../routing/audioRoute';
import { routeMonitor } from '../routing/routeMonitor';
import { PlaybackQueue } from './PlaybackQueue';
import { playClip } from './playClip';

/** The app's one queue, so that two features never speak at the same time. */
export const playbackQueue = new PlaybackQueue(playClip, getAudioRoute);

// Android and browsers would continue on the loudspeaker, and iOS would pause without finishing.
routeMonitor.onUnplug(() => playbackQueue.stop());
