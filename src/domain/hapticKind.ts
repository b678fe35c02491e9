export type HapticKind = 'toggle' | 'snap' | 'refusal';
