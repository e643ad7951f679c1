import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import { Icon } from '../../../ui/Icon';
import { LinkRow } from '../../../ui/rows';

/** The two aids to remembering the method. */
export function MemoryLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <LinkRow
        label="The seven steps on one screen"
        leading={<Icon name="list-outline" />}
        onPress={() => navigation.navigate('Reminder')}
      />
      <LinkRow
        label="Practise the four sequences"
        leading={<Icon name="repeat-outline" />}
        onPress={() => navigation.navigate('Sequences')}
      />
    </>
  );
}
