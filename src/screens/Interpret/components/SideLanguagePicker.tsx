import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import type { Side } from '../../../services/interpreter/turn';
import { selectLanguage, useLanguagePair } from '../../../stores/interpreterPreferencesStore';
import { useLanguageNotes } from '../../../hooks/useLanguageNotes';

interface SideLanguagePickerProps {
  side: Side;
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

export function SideLanguagePicker({ side, ...sheetProps }: SideLanguagePickerProps) {
  const languages = useLanguagePair();
  const getNotes = useLanguageNotes();
  return (
    <LanguagePickerSheet
      {...sheetProps}
      selectedLanguage={languages[side]}
      onSelect={(language) => selectLanguage(side, language)}
      getNotes={getNotes}
    />
  );
}
