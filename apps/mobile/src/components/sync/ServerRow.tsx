import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { builtInServerUrl } from '../../lib/api/built-in-server';
import { reachableAddressSchema } from '../../lib/api/server-address';
import { causeOf } from '../../lib/device/errors';
import { chosenServerUrl, useServerUrl } from '../../store/sync-status';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { LinkRow, RowGroup } from '../../ui/rows';

function AddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ address: reachableAddressSchema() })),
    defaultValues: { address: useServerUrl() },
  });
  const canReset = chosenServerUrl.useValue() !== null && builtInServerUrl() !== '';
  const choose = (address: string | null): Promise<void> =>
    chosenServerUrl
      .set(address)
      .then(onClose, (error) => setError('address', { message: `Not saved. ${causeOf(error)}` }));
  const save = handleSubmit(({ address }) => choose(address));
  return (
    <BottomSheet title="Server" unsaved={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="address"
        label="Server address"
        help="Your password and solves go to this server."
        placeholder="https://cube.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => save()}
      />
      <Button kind="primary" label="Save" onPress={() => save()} />
      {canReset && <Button label="Use the default" onPress={() => choose(null)} />}
    </BottomSheet>
  );
}

export function ServerRow(): ReactElement {
  const [editing, setEditing] = useState(false);
  const serverUrl = useServerUrl();
  return (
    <RowGroup label="Server">
      <LinkRow
        label="Change server"
        help={serverUrl || 'Not set'}
        onPress={() => setEditing(true)}
      />
      {editing && <AddressSheet onClose={() => setEditing(false)} />}
    </RowGroup>
  );
}
