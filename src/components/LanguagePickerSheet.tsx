import type { LanguageCode } from '../constants/languages';
import { LanguageGrid, type LanguageGridProps } from './LanguageGrid';
import { Sheet } from './Sheet';

interface LanguagePickerSheetProps extends LanguageGridProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export function LanguagePickerSheet({
  isVisible,
  title,
  onClose,
  onSelect,
  ...gridProps
}: LanguagePickerSheetProps) {
  function selectAndClose(language: LanguageCode) {
    onSelect(language);
    onClose();
  }

  return (
    <Sheet isTall isVisible={isVisible} title={title} onClose={onClose}>
      <LanguageGrid {...gridProps} onSelect={selectAndClose} />
    </Sheet>
  );
}
