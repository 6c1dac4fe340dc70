import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceSound } from '@/lib/device/sound';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const CREATION_ORDER = ['prep', 'hold', 'rest', 'countdown', 'finish', 'record'];

async function prepareSound() {
  const calls = [];
  jest.clearAllMocks();
  createAudioPlayer.mockImplementation(() => {
    const cue = CREATION_ORDER[createAudioPlayer.mock.calls.length - 1];
    const player = {
      play: () => calls.push(`${cue}.play at ${player.volume}`),
      pause: () => calls.push(`${cue}.pause`),
      seekTo: async (...args) => void calls.push(`${cue}.seekTo(${args})`),
    };
    return player;
  });
  const sound = createDeviceSound();
  await sound.prepare();
  return { sound, calls };
}

it('mixes with other audio and plays in silent mode', async () => {
  await prepareSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('preloads six players once, keeping the audio session active', async () => {
  const { sound } = await prepareSound();

  await sound.prepare();

  expect(createAudioPlayer.mock.calls.map(([, options]) => options)).toEqual(
    Array(6).fill({ keepAudioSessionActive: true }),
  );
});

it('rewinds a repeated cue before it plays', async () => {
  const { sound, calls } = await prepareSound();

  await sound.play('countdown', 0.5);
  await sound.play('countdown', 0.5);

  expect(calls).toEqual([
    'countdown.play at 0.5',
    'countdown.pause',
    'countdown.seekTo(0,0,0)',
    'countdown.play at 0.5',
  ]);
});

it('starts a different cue first and then rewinds the previous one', async () => {
  const { sound, calls } = await prepareSound();

  await sound.play('countdown', 1);
  await sound.play('hold', 1);

  expect(calls.slice(1)).toEqual(['hold.play at 1', 'countdown.pause', 'countdown.seekTo(0,0,0)']);
});

it('mutes the playing clip on stop, so that the native resume is silent', async () => {
  const { sound } = await prepareSound();
  await sound.play('prep', 1);

  sound.stop();

  expect(createAudioPlayer.mock.results[0].value.volume).toBe(0);
});

it('pauses the playing clip on stop', async () => {
  const { sound, calls } = await prepareSound();
  await sound.play('finish', 1);

  sound.stop();

  expect(calls.at(-1)).toBe('finish.pause');
});
