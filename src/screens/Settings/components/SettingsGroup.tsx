import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { styles } from '../styles/SettingsScreen.styles';

/** A labelled card of plain ListRows with dividers between them. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
