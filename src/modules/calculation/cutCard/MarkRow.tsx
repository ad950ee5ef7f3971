import { StyleSheet } from 'react-native';

import { FigureText } from '../../../components/FigureText';
import { ListRow } from '../../../components/ListRow';
import type { PieceMark } from '../../calculators';
import { toSpokenText } from '../../units';

export function MarkRow({ label, hint, text }: PieceMark) {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      accessibilityLabel={toSpokenText(`${label}, ${text}. ${hint}`)}
      trailing={
        <FigureText align="right" style={styles.value}>
          {text}
        </FigureText>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '48%' },
});
