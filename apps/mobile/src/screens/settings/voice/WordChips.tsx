import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { Inline } from '../../../ui/layout';

/** Words in the order in which they are asked for, with those already heard inverted. */
export function WordChips({ words }: { words: { name: string; heard: boolean }[] }): ReactElement {
  return (
    <Inline wrap gap="xs" style={styles.words}>
      {words.map(({ name, heard }, place) => (
        <View
          key={place}
          accessible
          role="img"
          aria-label={`${name}: ${heard ? 'heard' : 'not heard yet'}`}
        >
          <Chip label={name} inverted={heard} />
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ words: { justifyContent: 'center' } });
