import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors } from '../../../constants/theme';
import { useAudioRoute } from '../../../hooks/useAudioRoute';
import type { Side } from '../../../services/interpreter/turn';
import { useInterpreterStore } from '../../../stores/interpreterStore';
import { useHalfStatus } from '../hooks/useHalfStatus';
import { SIDE_COLORS } from '../sideColors';
import { styles } from '../styles/FaceToFaceScreen.styles';

const ERROR_STATUSES = ['offline', 'microphoneUnavailable', 'handsFreeUnavailable'];

function useEarphoneNotice(side: Side) {
  const isEarphoneMode = useInterpreterStore((state) => state.isEarphoneMode);
  const route = useAudioRoute();
  if (!isEarphoneMode) return null;
  if (route.earphones === 'absent') return side === 'own' ? 'absent' : null;
  if (route.canSwitchOutput) return null;
  return side === 'own' ? 'wearerTextOnly' : 'facingTextOnly';
}

export function HalfStatus({ side, idleContent }: { side: Side; idleContent: ReactNode }) {
  const { t } = useTranslation();
  const status = useHalfStatus(side);
  const earphoneNotice = useEarphoneNotice(side);

  return (
    <View style={styles.status}>
      {!status && idleContent}
      {status && (
        <AppText
          variant="label"
          align="center"
          color={ERROR_STATUSES.includes(status) ? colors.danger : SIDE_COLORS[side]}
        >
          {status === 'offline' ? t('common.noConnection') : t(`interpreter.status.${status}`)}
        </AppText>
      )}
      {earphoneNotice && (
        <AppText variant="caption" align="center" color={colors.textSecondary}>
          {t(`interpreter.earphones.${earphoneNotice}`)}
        </AppText>
      )}
    </View>
  );
}
