import type { Tone } from '@/components/ui/tone';

const PACKML_TONES = new Map<string | undefined, Tone>([
  ['Execute', 'success'],
  ['Held', 'warning'],
  ['Suspended', 'warning'],
  ['Aborted', 'danger'],
  ['Stopped', 'danger'],
]);

const MACHINERY_TONES = new Map<string | undefined, Tone>([
  ['Executing', 'success'],
  ['Out of service', 'danger'],
]);

export function getPackMlTone(stateName: string | undefined): Tone {
  return PACKML_TONES.get(stateName) ?? 'neutral';
}

export function getMachineryTone(stateName: string | undefined): Tone {
  return MACHINERY_TONES.get(stateName) ?? 'neutral';
}
