import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import { Icon } from '../../../components/Icon';
import type { LanguageCode } from '../../../constants/languages';
import { colors } from '../../../constants/theme';
import { styles } from '../styles/CallScreen.styles';
import { VideoView } from './VideoView';

const MAX_FLAG_SIZE = 88;

interface MemberTileProps {
  name: string;
  language: LanguageCode;
  isMuted: boolean;
  isSpeaking: boolean;
  track: MediaStreamTrack | null;
  isMirrored: boolean;
  size: { width: number; height: number };
}

export function MemberTile({
  name,
  language,
  isMuted,
  isSpeaking,
  track,
  isMirrored,
  size,
}: MemberTileProps) {
  const { t } = useTranslation();
  const flagSize = Math.min(MAX_FLAG_SIZE, size.width / 2.5, size.height / 2.5);
  const audibleLabel = isSpeaking ? t('rooms.feed.speaking', { name }) : name;
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={isMuted ? t('calls.memberMuted', { name }) : audibleLabel}
      style={[styles.tile, size]}
    >
      {track ? (
        <VideoView track={track} isMirrored={isMirrored} />
      ) : (
        <Flag language={language} size={flagSize} />
      )}
      <View style={styles.nameTag}>
        {track && <Flag language={language} size={16} />}
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {isMuted && <Icon name="mic-off" size={16} color={colors.danger} />}
      </View>
      {isSpeaking && !isMuted && <View style={styles.speakingOutline} />}
    </View>
  );
}
