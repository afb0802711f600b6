import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors } from '../../../constants/theme';
import { DIALECT_PHRASES } from '../../../services/dialects/dialectContent';
import { type Dialect, DIALECT_LANGUAGES } from '../../../services/dialects/dialects';
import { useDialectProgress } from '../hooks/useDialectProgress';
import { styles } from '../styles/DialectsScreen.styles';

export function DialectCard({ dialect, onPress }: { dialect: Dialect; onPress: () => void }) {
  const { t } = useTranslation();
  const { progress, progressLabel } = useDialectProgress(dialect);
  const name = t(`dialects.names.${dialect}`);
  const [samplePhrase] = DIALECT_PHRASES[dialect];
  return (
    <Card accessibilityLabel={`${name}, ${progressLabel}`} onPress={onPress} style={styles.card}>
      <AppText variant="heading">{name}</AppText>
      <AppText variant="label" color={colors.pink} language={DIALECT_LANGUAGES[dialect]} numberOfLines={1}>
        {samplePhrase.dialectText}
      </AppText>
      <View style={styles.progress}>
        <ProgressBar progress={progress} color={colors.pink} accessibilityLabel={progressLabel} />
        <AppText variant="caption">{progressLabel}</AppText>
      </View>
    </Card>
  );
}
