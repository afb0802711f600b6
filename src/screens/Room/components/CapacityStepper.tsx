import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { changeCapacity } from '../../../stores/rooms/roomActions';

const MIN_CAPACITY = 2;

interface CapacityStepperProps {
  room: RoomResponse;
  onUpgradeRequired: () => void;
}

export function CapacityStepper({ room, onUpgradeRequired }: CapacityStepperProps) {
  const { t } = useTranslation();
  const { runAction } = useAsyncAction();
  const { capacity, participants } = room;
  const isAtPlanLimit = capacity >= room.maxCapacity;
  const needsUpgrade = isAtPlanLimit && room.hostPlan === 'free';
  const setCapacity = (value: number) => runAction(() => changeCapacity(room.id, value));

  return (
    <ListRow
      title={t('rooms.people.capacity')}
      subtitle={t('rooms.list.people', { present: participants.length, capacity })}
      control={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            accessibilityLabel={t('rooms.people.decrease')}
            isDisabled={capacity <= Math.max(MIN_CAPACITY, participants.length)}
            onPress={() => setCapacity(capacity - 1)}
          />
          <AppText variant="title" align="center" maxFontSizeMultiplier={1.2} style={styles.value}>
            {capacity}
          </AppText>
          <IconButton
            icon="add"
            color={needsUpgrade ? colors.amber : undefined}
            accessibilityLabel={t('rooms.people.increase')}
            isDisabled={isAtPlanLimit && !needsUpgrade}
            onPress={needsUpgrade ? onUpgradeRequired : () => setCapacity(capacity + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44 },
});
