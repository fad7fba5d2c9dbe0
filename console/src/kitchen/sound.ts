import { create } from 'zustand';

interface SoundPattern {
  frequenciesHz: number[];
  delaySeconds: number;
  /** The length of the buffer, and so the period of a loop. */
  totalSeconds: number;
}

const SAMPLE_RATE_HZ = 24_000;
const NOTE_SECONDS = 0.22;
const NOTE_DECAY_RATE = 5;
const SOUND_PATTERNS = {
  newOrder: {
    frequenciesHz: [880, 1109, 1319, 1760],
    delaySeconds: 0,
    totalSeconds: 2,
  },
  orderChange: {
    frequenciesHz: [1319, 988, 1319, 988],
    delaySeconds: 0,
    totalSeconds: 1,
  },
  // The delay keeps a brief reconnection silent.
  connectionLost: {
    frequenciesHz: [659, 523, 392],
    delaySeconds: 9,
    totalSeconds: 10,
  },
} satisfies Record<string, SoundPattern>;

export type SoundName = keyof typeof SOUND_PATTERNS;

const audioContext = new AudioContext();

/** `isBlocked` is true until the browser allows audio, which takes a click or key press. Muting lasts until a reload. */
const useSoundStore = create(() => ({
  isBlocked: audioContext.state !== 'running',
  isMuted: false,
}));

audioContext.addEventListener('statechange', () =>
  useSoundStore.setState({ isBlocked: audioContext.state !== 'running' }),
);
for (const eventName of ['click', 'keydown']) {
  document.addEventListener(eventName, () => audioContext.resume(), {
    capture: true,
  });
}

export function useIsSoundOn(): boolean {
  return useSoundStore(state => !state.isBlocked && !state.isMuted);
}

function synthesizeSound({
  frequenciesHz,
  delaySeconds,
  totalSeconds,
}: SoundPattern): AudioBuffer {
  const buffer = audioContext.createBuffer(
    1,
    totalSeconds * SAMPLE_RATE_HZ,
    SAMPLE_RATE_HZ,
  );
  const noteLength = Math.round(NOTE_SECONDS * SAMPLE_RATE_HZ);
  frequenciesHz.forEach((frequencyHz, noteIndex) => {
    const samples = Float32Array.from(
      { length: noteLength },
      (_, sampleIndex) => {
        const phase =
          (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ;
        return (
          Math.sin(phase) *
          Math.exp((-NOTE_DECAY_RATE * sampleIndex ** 2) / noteLength ** 2)
        );
      },
    );
    buffer.copyToChannel(
      samples,
      0,
      delaySeconds * SAMPLE_RATE_HZ + noteIndex * noteLength,
    );
  });
  return buffer;
}

/** Returns the stop function. A loop runs on the audio thread, so background-tab throttling cannot slow it. */
export function playSound(name: SoundName, { loop = false } = {}): () => void {
  const source = new AudioBufferSourceNode(audioContext, {
    buffer: synthesizeSound(SOUND_PATTERNS[name]),
    loop,
  });
  source.connect(audioContext.destination);
  source.start();
  return () => source.stop();
}

export function muteSound(): void {
  useSoundStore.setState({ isMuted: true });
}

/** Plays the alarm once, so that staff can check the device's volume. */
export function unmuteSound(): void {
  useSoundStore.setState({ isMuted: false });
  playSound('newOrder');
}
