import { useState, type ReactElement } from 'react';
import { causeOf } from '../../lib/device/errors';
import { setPractice } from '../../flows/sessions';
import { useRecord } from '../../store/records';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Selector } from '../../ui/Selector';

const KINDS = [
  { value: false, label: 'Counted' },
  { value: true, label: 'Practice' },
];

export function SessionKindSheet({
  id,
  name,
  onClose,
}: {
  id: string;
  name: string;
  onClose: () => void;
}): ReactElement {
  const practice = useRecord('session', id)?.practice === true;
  const [error, setError] = useState<string>();
  const choose = (chosen: boolean): void => {
    setError(undefined);
    setPractice(id, chosen).catch((failure) => setError(`Not saved. ${causeOf(failure)}`));
  };
  return (
    <BottomSheet title={name} onClose={onClose}>
      <Selector label="Kind of session" choices={KINDS} value={practice} onChange={choose} />
      <AppText variant="label" tone="muted">
        A practice session, such as one-handed or slow solves, keeps its own figures. It gives no
        personal best, badge or pace. You can switch back at any time.
      </AppText>
      {error !== undefined && <Banner tone="danger" text={error} />}
    </BottomSheet>
  );
}
