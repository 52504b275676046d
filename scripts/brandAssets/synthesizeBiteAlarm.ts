import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const TONE_FREQUENCY_HZ = 1_760;
const PEAK_AMPLITUDE = 0.9 * 2 ** 15;
/** A tone that starts or stops without a ramp clicks. */
const RAMP_SECONDS = 0.004;

interface Beep {
  toneSeconds: number;
  silenceSeconds: number;
}

/** Two single beeps, then beeps that accelerate into a continuous run, as when a fish takes line. */
const BEEPS: Beep[] = [
  { toneSeconds: 0.09, silenceSeconds: 0.4 },
  { toneSeconds: 0.09, silenceSeconds: 0.3 },
  ...Array.from({ length: 42 }, (_, index) => ({
    toneSeconds: 0.05,
    silenceSeconds: 0.014 + 0.16 * 0.75 ** index,
  })),
  { toneSeconds: 0.3, silenceSeconds: 0.2 },
];

/** Returns a sample from -1 to 1. The harmonics give the timbre of a piezo speaker. */
function getToneSample(seconds: number): number {
  const phase = 2 * Math.PI * TONE_FREQUENCY_HZ * seconds;
  return 0.9 * Math.sin(phase) + 0.1 * Math.sin(2 * phase) + 0.22 * Math.sin(3 * phase);
}

function synthesizeBeep({ toneSeconds, silenceSeconds }: Beep): number[] {
  const sampleCount = Math.round((toneSeconds + silenceSeconds) * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE_HZ;
    const secondsFromEdge = Math.min(seconds, toneSeconds - seconds);
    const gain = Math.max(0, Math.min(1, secondsFromEdge / RAMP_SECONDS));
    return Math.round(PEAK_AMPLITUDE * gain * getToneSample(seconds));
  });
}

/** Returns a mono 16-bit PCM WAV file, which iOS and Android both accept as a notification sound. */
export function synthesizeBiteAlarm(): Uint8Array {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', BEEPS.flatMap(synthesizeBeep));
  return waveFile.toBuffer();
}
