import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Orb } from '../../../components/Orb';
import { colors, radii, spacing, withOpacity } from '../../../constants/theme';
import { sendMessage, setDraftText } from '../../../stores/chatStore';

const STARTERS = [
  { name: 'day', icon: 'sunny', color: colors.amber },
  { name: 'date', icon: 'gift', color: colors.pink },
  { name: 'practice', icon: 'chatbubbles', color: colors.blue },
] as const;

export function ChatWelcome() {
  const { t } = useTranslation();

  function startChat(name: (typeof STARTERS)[number]['name']) {
    // Extraction reads only the user's messages, so the occasion and its date must be in one sentence.
    if (name === 'date') setDraftText(`${t('companion.welcome.dateDraft')} `);
    else void sendMessage(t(`companion.welcome.${name}`));
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.halo}>
        <Orb size={76} />
      </View>
      <AppText variant="title" align="center" accessibilityRole="header" aria-level={2}>
        {t('companion.welcome.title')}
      </AppText>
      <AppText align="center" color={colors.textMuted} style={styles.message}>
        {t('companion.welcome.message')}
      </AppText>
      {STARTERS.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          title={t(`companion.welcome.${name}`)}
          icon={icon}
          iconColor={color}
          trailing={null}
          onPress={() => startChat(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.gutter },
  halo: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: withOpacity(colors.primary, 0.08),
  },
  message: { marginBottom: spacing.lg },
});
