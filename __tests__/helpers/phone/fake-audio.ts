import { addEvent, later, nativeCall } from './clock';
import { hear, system } from './system';

const CLIP_MS = 2000;

/** Each call replaces the whole mode, and on iOS whatever is left out is false. */
export const setAudioModeAsync = nativeCall('setAudioMode', (mode) => {
  system.process!.audioMode = mode;
});

/** The part of expo-audio's player that the app uses. `file` is the sound's file name. */
export function createAudioPlayer(file: string) {
  const process = system.process!;
  const listeners = new Set<(status: unknown) => void>();
  const report = (status) => listeners.forEach((listener) => listener(status));
  let wanted = false;

  function start() {
    if (!wanted || player.playing) return;
    if (system.settings.audioFails) return report({ playing: false, error: 'Cannot decode' });
    if (system.appState === 'background' && !process.audioMode.shouldPlayInBackground) return;
    player.playing = true;
    const isMuted = system.settings.silentSwitch && !process.audioMode.playsInSilentMode;
    if (!player.loop && !isMuted) hear(file, 'app');
    if (!player.loop) addEvent({ kind: 'reply', at: Date.now() + CLIP_MS, run: end });
    report({ playing: true });
  }

  function end() {
    if (!player.playing) return;
    player.pause();
    report({ playing: false, didJustFinish: true });
  }

  const player = {
    file,
    loop: false,
    playing: false,
    wasPlaying: false,
    play() {
      if (!process.players.has(player)) throw new Error('The player was released');
      wanted = true;
      later(system.settings.audioStartMs, start);
    },
    pause() {
      wanted = player.playing = false;
    },
    release: () => process.players.delete(player),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  process.players.add(player);
  return player;
}

/** AudioModule.swift and AudioModule.kt pause what is playing at lock, and resume it at unlock. */
export function followAppState(state: string) {
  const { players, audioMode } = system.process!;
  if (audioMode.shouldPlayInBackground) return;
  for (const player of players) {
    if (state === 'background' && player.playing) {
      player.pause();
      player.wasPlaying = true;
    } else if (state === 'active' && player.wasPlaying) {
      player.wasPlaying = false;
      player.play();
    }
  }
}
