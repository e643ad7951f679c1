import { act, render, screen } from '@testing-library/react-native';
import { lens, views } from 'expo-camera';
import { Text } from 'react-native';
import { useLiveCamera } from './live-camera';

function Shutter({ shown }) {
  const { preview, take } = useLiveCamera(jest.fn());
  return (
    <>
      {shown && preview}
      <Text>{take ? 'ready' : 'waiting'}</Text>
    </>
  );
}

it('waits for each preview to start before it offers a photo', () => {
  lens.starts = 'late';
  render(<Shutter shown={false} />);
  for (let mount = 0; mount < 2; mount++) {
    screen.rerender(<Shutter shown />);
    expect(screen.getByText('waiting')).toBeOnTheScreen();
    act(() => views.at(-1).start());
    expect(screen.getByText('ready')).toBeOnTheScreen();
    screen.rerender(<Shutter shown={false} />);
  }
});
