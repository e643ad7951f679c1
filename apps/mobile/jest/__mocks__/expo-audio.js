export const createAudioPlayer = jest.fn(() => ({
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => {}),
}));

export const setAudioModeAsync = jest.fn(async () => {});
