export const COMPANION_SPEC_LABELS = {
  packml: 'PackML',
  robotics: 'Robotics',
  machinery: 'Machinery',
} as const;

export type CompanionSpec = keyof typeof COMPANION_SPEC_LABELS;
