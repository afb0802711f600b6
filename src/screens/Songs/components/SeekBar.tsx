import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, radii, sizes } from '../../../constants/theme';
import { formatDuration } from '../../../i18n/formatting';

export const SEEK_STEP_SECONDS = 10;
const THUMB_SIZE = 16;

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const track = useRef({ pageX: 0, width: 1 });
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = draggedSeconds ?? positionSeconds;
  const shownTime = formatDuration(shownSeconds * 1000);
  const percentage = durationSeconds > 0 ? (shownSeconds / durationSeconds) * 100 : 0;

  function getTouchedSeconds({ nativeEvent }: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageX - track.current.pageX) / track.current.width;
    return Math.min(1, Math.max(0, fraction)) * durationSeconds;
  }

  function startDrag(event: GestureResponderEvent) {
    // On Android `locationX` is unreliable once the finger has left the view, so moves use `pageX`.
    track.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDraggedSeconds(getTouchedSeconds(event));
  }

  function finishDrag(event: GestureResponderEvent) {
    onSeek(getTouchedSeconds(event));
    setDraggedSeconds(null);
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label={t('songs.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSeconds)}
        aria-valuenow={Math.floor(shownSeconds)}
        aria-valuetext={shownTime}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSeconds + (nativeEvent.actionName === 'increment' ? 1 : -1) * SEEK_STEP_SECONDS)
        }
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={(event) => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderRelease={finishDrag}
        onResponderTerminate={() => setDraggedSeconds(null)}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percentage}%` }]} />
          <View style={styles.thumb} />
        </View>
      </View>
      <View style={styles.times}>
        <AppText variant="caption">{shownTime}</AppText>
        <AppText variant="caption">{formatDuration(durationSeconds * 1000)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: sizes.touchTarget, justifyContent: 'center', cursor: 'pointer' },
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.fillStrong,
    pointerEvents: 'none',
  },
  fill: { height: 4, borderRadius: radii.full, backgroundColor: colors.violet },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -10, pointerEvents: 'none' },
});
