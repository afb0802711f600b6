import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, getTint, radii, spacing } from '../../../constants/theme';
import { ROOM_TYPE_APPEARANCES, ROOM_TYPES, type RoomType } from '../roomTypes';

export function RoomTypePicker({ value, onChange }: { value: RoomType; onChange: (type: RoomType) => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <View accessibilityRole="radiogroup" accessibilityLabel={t('rooms.form.type')} style={styles.options}>
        {ROOM_TYPES.map((type) => {
          const { icon, color } = ROOM_TYPE_APPEARANCES[type];
          const name = t(`rooms.types.${type}.name`);
          return (
            <Touchable
              key={type}
              accessibilityRole="radio"
              accessibilityLabel={name}
              aria-checked={type === value}
              onPress={() => onChange(type)}
              style={[
                styles.option,
                type === value && { borderColor: color, backgroundColor: getTint(color) },
              ]}
            >
              <Icon name={icon} size={26} color={color} />
              <AppText variant="label" align="center" maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="secondary">{t(`rooms.types.${value}.description`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
