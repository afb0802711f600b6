import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip, ChipRow } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { Toggle } from '../../../components/Toggle';
import { colors, spacing } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatEpochDay } from '../../../services/reminders/formatMemoryDate';
import { parseDateFields, type MemoryForm } from '../../../services/reminders/memoryForm';
import { CALENDARS, OCCASIONS } from '../../../services/sync/records';
import { useNextOccurrence } from '../hooks/useNextOccurrence';
import { OCCASION_STYLES } from './occasionStyles';

const NUMBER_FIELDS = ['month', 'day', 'year'] as const;
const FULL_DATE: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  year: 'numeric',
  month: 'long',
  day: 'numeric',
};

interface DateFieldsProps {
  form: MemoryForm;
  showsErrors: boolean;
  onChange: (fields: Partial<MemoryForm>) => void;
}

/** The system's date pickers know neither lunar calendars nor dates without a year. */
export function DateFields({ form, showsErrors, onChange }: DateFieldsProps) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const { date, errors } = parseDateFields(form);
  const nextDay = useNextOccurrence(date, form.recurring);

  function renderToggle(label: string, name: 'recurring' | 'isLeapMonth') {
    const toggle = (
      <Toggle
        accessibilityLabel={label}
        value={form[name]}
        onValueChange={(value) => onChange({ [name]: value })}
      />
    );
    return <ListRow variant="plain" title={label} control={toggle} />;
  }

  return (
    <>
      <ChipRow isWrapping>
        {OCCASIONS.map((occasion) => (
          <Chip
            key={occasion}
            label={t(`memories.occasions.${occasion}`)}
            icon={OCCASION_STYLES[occasion].icon}
            iconColor={OCCASION_STYLES[occasion].color}
            isSelected={form.occasion === occasion}
            onPress={() => onChange({ occasion })}
          />
        ))}
      </ChipRow>
      <View>
        <AppText variant="label" color={colors.textSecondary}>
          {t('memories.editor.calendar')}
        </AppText>
        <ChipRow isWrapping>
          {CALENDARS.map((calendar) => (
            <Chip
              key={calendar}
              label={t(`memories.calendars.${calendar}`)}
              isSelected={form.calendar === calendar}
              onPress={() => onChange({ calendar })}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.numbers}>
        {NUMBER_FIELDS.map((name) => (
          <TextField
            key={name}
            label={t(`memories.editor.${name}`)}
            placeholder={name === 'year' && form.recurring ? t('memories.editor.optional') : undefined}
            value={form[name]}
            onChangeText={(text) => onChange({ [name]: text })}
            error={showsErrors && errors[name] ? t('memories.errors.range', errors[name]) : null}
            inputMode="numeric"
            maxLength={name === 'year' ? 4 : 2}
            style={name === 'year' ? styles.year : styles.number}
          />
        ))}
      </View>
      {nextDay !== undefined && (
        <AppText variant="label" color={colors.pink} aria-live="polite">
          {t('memories.editor.next', { date: formatEpochDay(nextDay, language, FULL_DATE) })}
        </AppText>
      )}
      <View>
        {form.calendar !== 'solar' && renderToggle(t('memories.editor.leapMonth'), 'isLeapMonth')}
        {renderToggle(t('memories.everyYear'), 'recurring')}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', gap: spacing.sm },
  number: { flex: 2 },
  year: { flex: 3 },
});
