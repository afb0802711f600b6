import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { selectIsHost, useRoomStore } from '../../../stores/rooms/roomStore';
import { PlusBenefits, type PlusFeature } from '../../Rooms/components/PlusBenefits';

interface UpgradePromptProps {
  isVisible: boolean;
  feature: PlusFeature;
  /** Also called before the paywall opens. */
  onClose: () => void;
  /** Called when the host goes on to the paywall. */
  onUpgrade?: () => void;
}

/** Offers Plus to the host of the open room. A member's purchase would change nothing, so none is offered. */
export function UpgradePrompt({ isVisible, feature, onClose, onUpgrade }: UpgradePromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHost = useRoomStore(selectIsHost);

  function openPaywall() {
    onClose();
    onUpgrade?.();
    navigation.navigate('Plus');
  }

  const footer = isHost ? (
    <>
      <Button label={t('rooms.upgrade.action')} icon="sparkles" color={colors.amber} onPress={openPaywall} />
      <Button label={t('common.notNow')} variant="ghost" onPress={onClose} />
    </>
  ) : (
    <Button label={t('common.done')} variant="secondary" onPress={onClose} />
  );
  return (
    <Sheet isVisible={isVisible} title={t('rooms.upgrade.title')} onClose={onClose} footer={footer}>
      <PlusBenefits feature={feature} isHost={isHost} />
    </Sheet>
  );
}
