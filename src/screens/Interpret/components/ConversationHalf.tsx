import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { LanguageScope } from '../../../components/LanguageScope';
import type { LanguageCode } from '../../../constants/languages';
import { gradients, spacing } from '../../../constants/theme';
import type { Side, Turn } from '../../../services/interpreter/turn';
import { useInterpreterPreferencesStore, useLanguagePair } from '../../../stores/interpreterPreferencesStore';
import { getInterpreter, submitText, useInterpreterStore } from '../../../stores/interpreterStore';
import { useIsCompact } from '../hooks/useIsCompact';
import { styles } from '../styles/FaceToFaceScreen.styles';
import { HalfControls } from './HalfControls';
import { HalfStatus } from './HalfStatus';
import { TurnHistory } from './TurnHistory';
import { TypingSheet } from './TypingSheet';

interface HalfProps {
  side: Side;
}

interface Editor {
  /** A new key gives the sheet a fresh text field. */
  key: number;
  isVisible: boolean;
  /** `null` for a new turn. */
  turn: Turn | null;
}

function AccuracyNotice() {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" align="center" style={styles.accuracyNotice}>
      {t('interpreter.accuracy')}
    </AppText>
  );
}

function HalfContent({ side, language }: HalfProps & { language: LanguageCode }) {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<Editor>({ key: 0, isVisible: false, turn: null });
  const editedTurn = editor.turn;
  const isCompact = useIsCompact();
  // The notice shares the status line to leave room for text, but hands-free always has a status.
  const hasNoticeRow = useInterpreterStore((state) => state.isHandsFree) && !isCompact;
  const openEditor = (turn: Turn | null) => setEditor({ key: editor.key + 1, isVisible: true, turn });

  return (
    <>
      <TurnHistory side={side} onEdit={openEditor} />
      <HalfStatus side={side} idleContent={hasNoticeRow ? null : <AccuracyNotice />} />
      <HalfControls side={side} language={language} onType={() => openEditor(null)} />
      {hasNoticeRow && <AccuracyNotice />}
      <TypingSheet
        key={editor.key}
        isVisible={editor.isVisible}
        title={editedTurn ? t('common.edit') : t('interpreter.controls.type')}
        initialText={editedTurn?.text ?? ''}
        language={editedTurn?.direction?.source ?? language}
        onSubmit={(text) => submitText(side, text, editedTurn?.id)}
        onRemove={editedTurn ? () => getInterpreter()?.removeTurn(editedTurn.id) : undefined}
        onClose={() => setEditor({ ...editor, isVisible: false })}
      />
    </>
  );
}

/** One person's half of the screen, wholly in that person's language, direction and font. */
export function ConversationHalf({ side }: HalfProps) {
  const language = useLanguagePair()[side];
  const isRotated = useInterpreterPreferencesStore((state) => side === 'facing' && state.isFacingHalfRotated);
  const insets = useSafeAreaInsets();
  const edgePadding =
    side === 'own'
      ? { paddingBottom: Math.max(insets.bottom, spacing.md) }
      : { paddingTop: Math.max(insets.top, spacing.md), paddingBottom: isRotated ? 0 : spacing.sm };

  return (
    <LinearGradient
      colors={side === 'own' ? gradients.ownHalf : gradients.facingHalf}
      start={{ x: 0.5, y: side === 'own' ? 0 : 1 }}
      end={{ x: 0.5, y: side === 'own' ? 1 : 0 }}
      style={styles.half}
    >
      <View style={[styles.halfFrame, edgePadding]}>
        <View testID={`half-${side}`} style={[styles.halfContent, isRotated && styles.rotated]}>
          <LanguageScope language={language} style={styles.halfContent}>
            <HalfContent side={side} language={language} />
          </LanguageScope>
        </View>
      </View>
    </LinearGradient>
  );
}
