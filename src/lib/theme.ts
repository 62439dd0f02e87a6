export const colors = {
  page: '#09090b',
  card: '#121214',
  field: '#18181b',
  raised: '#27272a',
  line: '#ffffff1a',
  edge: '#3f3f46',
  ink: '#fafafa',
  soft: '#d4d4d8',
  muted: '#a1a1aa',
  good: '#10B981',
  warn: '#FBBF24',
  bad: '#FB7185',
  info: '#60A5FA',
  coral: '#EA698B',
  pink: '#FF006E',
} as const;

export type Side = 'talent' | 'staff';

export interface Accent {
  /** A filled surface. */
  fill: string;
  /** Text and icons on that surface. */
  on: string;
  /** Text and icons on a dark surface. */
  text: string;
  gradient: readonly [string, string];
}

export const accents: Record<Side, Accent> = {
  talent: { fill: '#9445D6', on: '#ffffff', text: '#C77DFF', gradient: ['#7B2CBF', '#9D4EDD'] },
  staff: { fill: '#FF6B35', on: '#09090b', text: '#FF8C42', gradient: ['#FF6B35', '#FF8C42'] },
};

/** The colour of text or of an icon. */
export type InkTone =
  'ink' | 'soft' | 'muted' | 'accent' | 'onAccent' | 'good' | 'warn' | 'bad' | 'info' | 'coral';

/** The colour of a tinted surface, such as a pill or a banner. */
export type Tone = 'neutral' | 'accent' | 'good' | 'warn' | 'bad' | 'info' | 'coral';

export const tints: Record<Tone, { surface: string; solid: string; ink: InkTone }> = {
  neutral: { surface: 'border-line bg-white/5', solid: 'bg-muted', ink: 'soft' },
  accent: { surface: 'border-accent/30 bg-accent/15', solid: 'bg-accent', ink: 'accent' },
  good: { surface: 'border-good/25 bg-good/10', solid: 'bg-good', ink: 'good' },
  warn: { surface: 'border-warn/25 bg-warn/10', solid: 'bg-warn', ink: 'warn' },
  bad: { surface: 'border-bad/25 bg-bad/10', solid: 'bg-bad', ink: 'bad' },
  info: { surface: 'border-info/25 bg-info/10', solid: 'bg-info', ink: 'info' },
  coral: { surface: 'border-coral/25 bg-coral/10', solid: 'bg-coral', ink: 'coral' },
};

export const fonts = {
  display: 'Outfit_700Bold',
  heading: 'Outfit_600SemiBold',
  body: 'SourceSans3_400Regular',
  strong: 'SourceSans3_600SemiBold',
} as const;

export const breakpoints = { desktop: 768, wide: 1024 } as const;

export function glow(color: string): { boxShadow: string } {
  return { boxShadow: `0 2px 20px ${color}38` };
}
