import { Asset } from 'expo-asset';

import type { CueKind } from '@/core/timer/cues';

import { CUE_SOUNDS } from './cue-sounds';

type Sound = {
  at: number;
  buffer: AudioBuffer;
  queued?: { source: AudioBufferSourceNode; startTime: number };
};

/** The two clocks never agree exactly, so a sound that is only just due is still played. */
const LATEST_START_MS = 500;

const sounds = new Map<string, Sound>();
const buffers = new Map<CueKind, Promise<AudioBuffer>>();
const stateListeners = new Set<() => void>();
let context: AudioContext | undefined;

/** The audio clock runs on in a hidden tab, where timers are throttled. */
function queue(audio: AudioContext, id: string, sound: Sound): void {
  sound.queued?.source.stop();
  sound.queued = undefined;
  if (audio.state !== 'running') return;
  const source = audio.createBufferSource();
  const startTime = audio.currentTime + Math.max(0, sound.at - Date.now()) / 1000;
  source.buffer = sound.buffer;
  source.connect(audio.destination);
  source.onended = () => {
    if (sounds.get(id)?.queued?.source === source) sounds.delete(id);
  };
  source.start(startTime);
  sound.queued = { source, startTime };
}

/** The audio clock stands still while the browser is suspended, so what waits on it would be late. */
function requeue(audio: AudioContext): void {
  for (const [id, sound] of sounds) {
    if (sound.queued && sound.queued.startTime <= audio.currentTime) continue;
    if (sound.at + LATEST_START_MS > Date.now()) queue(audio, id, sound);
    else cancelSound(id);
  }
}

function openContext(): AudioContext {
  const audio = new AudioContext();
  audio.onstatechange = () => {
    requeue(audio);
    stateListeners.forEach((listener) => listener());
  };
  document.addEventListener('visibilitychange', () => requeue(audio));
  // After a reload in the middle of a run, any tap brings the sound back.
  document.addEventListener('click', unlockAudio, true);
  return audio;
}

function audioContext(): AudioContext {
  return (context ??= openContext());
}

async function decode(kind: CueKind): Promise<AudioBuffer> {
  try {
    const response = await fetch(Asset.fromModule(CUE_SOUNDS[kind]).uri);
    return await audioContext().decodeAudioData(await response.arrayBuffer());
  } catch (error) {
    buffers.delete(kind);
    throw error;
  }
}

/** A browser lets a page make sound only from within a tap. */
export function unlockAudio(): void {
  void audioContext().resume();
}

export function isAudioLocked(): boolean {
  return sounds.size > 0 && context?.state !== 'running';
}

export function onAudioStateChange(listener: () => void): () => void {
  stateListeners.add(listener);
  return () => stateListeners.delete(listener);
}

export async function scheduleSound(id: string, kind: CueKind, at: number): Promise<void> {
  const loading = buffers.get(kind) ?? decode(kind);
  buffers.set(kind, loading);
  const sound = { at, buffer: await loading };
  cancelSound(id);
  sounds.set(id, sound);
  queue(audioContext(), id, sound);
}

export function cancelSound(id: string): void {
  sounds.get(id)?.queued?.source.stop();
  sounds.delete(id);
}

export function scheduledSoundIds(): string[] {
  return [...sounds.keys()];
}
