import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import {
  hasSameLanguages,
  selectLanguagePair,
  useInterpreterPreferencesStore,
  useLanguagePair,
} from '../../../stores/interpreterPreferencesStore';

export function RecentPairs() {
  const { t } = useTranslation();
  const selectedPair = useLanguagePair();
  const recentPairs = useInterpreterPreferencesStore((state) => state.recentPairs);
  const otherPairs = recentPairs.filter((pair) => !hasSameLanguages(pair, selectedPair));
  if (otherPairs.length === 0) return null;

  return (
    <ChipRow>
      {otherPairs.map((pair) => {
        const facingName = t(`languages.${pair.facing}`);
        return (
          <Chip
            key={`${pair.own}.${pair.facing}`}
            flag={pair.facing}
            label={
              pair.own === selectedPair.own ? facingName : `${t(`languages.${pair.own}`)} · ${facingName}`
            }
            onPress={() => selectLanguagePair(pair)}
          />
        );
      })}
    </ChipRow>
  );
}
