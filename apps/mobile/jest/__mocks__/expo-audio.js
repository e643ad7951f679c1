/** The players that the library still knows of. */
export const players = new Set();

/** Android's module pauses what plays on leaving the app, and resumes all of those on return. */
export const activity = {
  leave() {
    for (const player of players) {
      player.interrupted ||= player.playing;
      player.playing = false;
    }
  },
  return() {
    for (const player of players) {
      player.playing ||= player.interrupted;
      player.interrupted = false;
    }
  },
};

export const createAudioPlayer = jest.fn(() => {
  const player = {
    playing: false,
    interrupted: false,
    play: jest.fn(() => void (player.playing = true)),
    pause: jest.fn(() => void (player.playing = false)),
    seekTo: jest.fn(async () => {}),
    remove: () => players.delete(player),
    release() {},
  };
  players.add(player);
  return player;
});

export const setAudioModeAsync = jest.fn(async () => {});
