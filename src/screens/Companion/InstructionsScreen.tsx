import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getInstructions, updateInstructions } from '../../api/generated';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RequestState } from '../../components/RequestState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { colors } from '../../constants/theme';
import { useServerValue } from '../../hooks/useServerValue';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../services/feedback/toasts';

const MAX_INSTRUCTIONS_LENGTH = 1_000;

const EXAMPLE_TONES = [
  { name: 'friend', icon: 'heart', color: colors.pink },
  { name: 'teacher', icon: 'school', color: colors.blue },
  { name: 'coach', icon: 'flame', color: colors.amber },
] as const;

export function InstructionsScreen({ navigation }: RootScreenProps<'Instructions'>) {
  const { t } = useTranslation();
  const instructions = useServerValue(getInstructions);
  const [editedText, setEditedText] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const text = editedText ?? instructions.value?.text ?? '';
  const hasChanges = editedText !== null && editedText.trim() !== instructions.value?.text;
  const header = <ScreenHeader title={t('companion.instructions.title')} onBack={navigation.goBack} />;

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  async function saveInstructions() {
    if (await instructions.submit(() => updateInstructions({ body: { text } }))) {
      showToast({ message: t('common.saved'), tone: 'success' });
    }
  }

  function appendExample(example: string) {
    if (!text.includes(example))
      setEditedText(`${text}\n${example}`.trim().slice(0, MAX_INSTRUCTIONS_LENGTH));
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  if (!instructions.value) {
    return (
      <Screen header={header}>
        <RequestState errorCode={instructions.loadErrorCode} onRetry={instructions.reload} />
      </Screen>
    );
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      isDisabled={!hasChanges}
      isLoading={instructions.isSubmitting}
      onPress={saveInstructions}
    />
  );

  return (
    <Screen header={header} footer={saveButton} isScrollable>
      <TextField
        label={t('companion.instructions.label')}
        hint={t('companion.instructions.hint')}
        value={text}
        onChangeText={setEditedText}
        maxLength={MAX_INSTRUCTIONS_LENGTH}
        hasCounter
        multiline
      />
      <SectionLabel>{t('companion.instructions.examples')}</SectionLabel>
      {EXAMPLE_TONES.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          title={t(`companion.instructions.${name}Title`)}
          subtitle={t(`companion.instructions.${name}Text`)}
          icon={icon}
          iconColor={color}
          trailing={<Icon name="add" color={colors.textMuted} />}
          onPress={() => appendExample(t(`companion.instructions.${name}Text`))}
        />
      ))}
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title={t('components.discard.title')}
        confirmLabel={t('components.discard.confirm')}
        cancelLabel={t('components.discard.cancel')}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
