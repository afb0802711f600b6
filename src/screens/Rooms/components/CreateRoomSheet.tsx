import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { DIALECT_LANGUAGES, DIALECTS, type Dialect } from '../../../services/dialects/dialects';
import { createRoom } from '../../../stores/rooms/roomListStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useParticipantForm } from '../hooks/useParticipantForm';
import type { RoomType } from '../roomTypes';
import { ParticipantFields } from './ParticipantFields';
import { RoomTypePicker } from './RoomTypePicker';

const MAX_TITLE_LENGTH = 80;

interface CreateRoomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onCreated: (roomId: string) => void;
}

export function CreateRoomSheet({ isVisible, onClose, onCreated }: CreateRoomSheetProps) {
  const { t } = useTranslation();
  const form = useParticipantForm();
  const [title, setTitle] = useState('');
  const [type, setType] = useState<RoomType>('group');
  const [dialect, setDialect] = useState<Dialect>(DIALECTS[0]);
  const { isRunning, runAction } = useAsyncAction();
  const isTitleEmpty = title.trim() === '';

  function closeSheet() {
    setTitle('');
    form.resetForm();
    onClose();
  }

  function submitForm() {
    const participant = form.validateForm();
    if (participant && !isTitleEmpty && !isRunning) {
      void runAction(async () => {
        const roomFields = { title, type, dialect: type === 'dialect' ? dialect : null };
        const roomId = await createRoom({ ...roomFields, ...participant });
        closeSheet();
        onCreated(roomId);
      });
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('rooms.create')}
      hasUnsavedChanges={!isTitleEmpty}
      onClose={closeSheet}
      footer={<Button label={t('common.create')} isLoading={isRunning} onPress={submitForm} />}
    >
      <RoomTypePicker value={type} onChange={setType} />
      {type === 'dialect' && (
        <ChipRow>
          {DIALECTS.map((option) => (
            <Chip
              key={option}
              label={t(`dialects.names.${option}`)}
              flag={DIALECT_LANGUAGES[option]}
              isSelected={option === dialect}
              onPress={() => setDialect(option)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label={t('rooms.form.title')}
        value={title}
        onChangeText={setTitle}
        error={form.isSubmitted && isTitleEmpty ? t('rooms.form.titleRequired') : null}
        maxLength={MAX_TITLE_LENGTH}
      />
      <ParticipantFields form={form} onSubmit={submitForm} />
    </Sheet>
  );
}
