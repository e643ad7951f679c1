import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';

type Choice = Pick<ComponentProps<typeof Button>, 'label' | 'kind' | 'icon' | 'onPress'>;

/** One above the other, or in a row where the window is wide, and so perhaps too low for a stack. */
export function ButtonStack({ choices }: { choices: (Choice | false)[] }): ReactElement {
  return (
    <Inline wrap style={styles.row}>
      {choices.map(
        (choice) => choice && <Button key={choice.label} {...choice} style={styles.button} />,
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, flexBasis: 195 },
});
