import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { Button } from '../../ui/Button';

export function StuckButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      icon="help-buoy-outline"
      label="I’m stuck"
      onPress={() => navigation.navigate('Stuck')}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: 'center', minWidth: 160 },
});
