import { colors } from '../../constants/theme';
import type { SongStyle } from '../../stores/songsStore';

export const SONG_STYLE_COLORS: Record<SongStyle, string> = {
  pop: colors.pink,
  ballad: colors.violet,
  trot: colors.amber,
  rock: colors.danger,
  hiphop: colors.blue,
  acoustic: colors.primaryBright,
};
