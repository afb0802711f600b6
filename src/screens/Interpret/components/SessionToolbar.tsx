import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import {
  toggleRotation,
  useInterpreterPreferencesStore,
  useLanguagePair,
} from '../../../stores/interpreterPreferencesStore';
import { toggleEarphoneMode, toggleHandsFree, useInterpreterStore } from '../../../stores/interpreterStore';
import { GlossaryButton } from '../../Glossary/components/GlossaryButton';
import { styles } from '../styles/FaceToFaceScreen.styles';

/** Below this width, at the default text size, the hands-free switch has no room for its label. */
const MIN_LABELED_WIDTH = 385;

interface SessionToolbarProps {
  canSave: boolean;
  onSave: () => void;
  onClose: () => void;
}

export function SessionToolbar({ canSave, onSave, onClose }: SessionToolbarProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isHandsFree = useInterpreterStore((state) => state.isHandsFree);
  const isEarphoneMode = useInterpreterStore((state) => state.isEarphoneMode);
  const isRotated = useInterpreterPreferencesStore((state) => state.isFacingHalfRotated);
  const { own, facing } = useLanguagePair();
  const handsFreeLabel = t('interpreter.controls.handsFree');

  return (
    <View style={styles.toolbar}>
      <View style={styles.toolbarContent}>
        <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
        <View style={styles.toolbarModes}>
          {width / fontScale >= MIN_LABELED_WIDTH ? (
            <Chip
              icon="pulse"
              label={handsFreeLabel}
              isSelected={isHandsFree}
              onPress={toggleHandsFree}
              style={styles.handsFreeChip}
            />
          ) : (
            <IconButton
              icon="pulse"
              accessibilityLabel={handsFreeLabel}
              isSelected={isHandsFree}
              onPress={toggleHandsFree}
            />
          )}
          <IconButton
            icon="headset"
            accessibilityLabel={t('interpreter.controls.earphones')}
            isSelected={isEarphoneMode}
            onPress={toggleEarphoneMode}
          />
          <GlossaryButton languages={{ sourceLang: own, targetLang: facing }} />
          <IconButton
            icon="people-outline"
            accessibilityLabel={t('interpreter.controls.sideBySide')}
            isSelected={!isRotated}
            onPress={toggleRotation}
          />
        </View>
        <IconButton
          icon="bookmark-outline"
          accessibilityLabel={t('interpreter.draft.save')}
          isDisabled={!canSave}
          onPress={onSave}
        />
      </View>
    </View>
  );
}
