/** Every colour in the app, named by its role. */
export const palette = {
  page: '#0f172a',
  card: '#1e293b',
  field: '#334155',
  line: '#334155',
  outline: '#475569',
  scrim: 'rgba(2, 6, 23, 0.72)',
  /** Light and shade that work on any surface, gradients included. */
  veil: 'rgba(255, 255, 255, 0.14)',
  track: 'rgba(148, 163, 184, 0.12)',
  shade: 'rgba(2, 6, 23, 0.28)',
  clear: 'transparent',

  text: '#f8fafc',
  soft: '#cbd5e1',
  muted: '#a3b1c6',
  onLight: '#0f172a',

  action: '#2563eb',
  actionBright: '#3b82f6',
  actionTint: 'rgba(37, 99, 235, 0.22)',
  onAction: '#eff6ff',
  link: '#60a5fa',

  done: '#22c55e',
  doneDeep: '#15803d',
  doneTint: 'rgba(34, 197, 94, 0.11)',
  logged: '#166534',
  onLogged: '#bbf7d0',
  gain: '#4ade80',

  premium: '#7c3aed',
  premiumBright: '#a78bfa',
  premiumTint: 'rgba(124, 58, 237, 0.22)',
  onPremium: '#ede9fe',

  rivalry: '#b45309',
  onRivalry: '#fffbeb',
  streak: '#fdba74',

  record: '#fbbf24',
  recordTint: 'rgba(251, 191, 36, 0.13)',
  silver: '#cbd5e1',
  bronze: '#e0975a',

  danger: '#fca5a5',
  dangerDeep: '#b91c1c',
  dangerTint: 'rgba(239, 68, 68, 0.14)',
  loss: '#f87171',
  like: '#fb7185',
  cheer: '#be185d',
} as const;

export type Palette = typeof palette;
export type ColorRole = keyof Palette;

/** One colour for each kind of card. */
export const gradients = {
  action: [palette.action, '#1e40af'],
  logged: [palette.logged, '#123f2b'],
  premium: [palette.premium, '#4c1d95'],
  rivalry: [palette.rivalry, '#78350f'],
} as const;
export type Tone = keyof typeof gradients;

/** Heat buckets 1 to 5. */
export const heatColors = ['#7c2d12', '#c2410c', '#f97316', '#fdba74', '#fef08a'] as const;

/** Each carries `palette.text` at AA contrast. */
export const avatarColors = ['#be185d', '#0e7490', '#6d28d9', '#b45309', '#15803d', '#2563eb'] as const;

/** Each carries `palette.text` at AA contrast. */
export const plateColors = {
  red: '#b91c1c',
  blue: '#1d4ed8',
  yellow: '#a16207',
  green: '#15803d',
  iron: '#475569',
} as const;

/** The light and the dark end of each tier's metal. */
export const tierColors = {
  beginner: ['#bbf7d0', '#4ade80'],
  bronze: ['#fdba74', '#d9894a'],
  silver: ['#f8fafc', '#cbd5e1'],
  gold: ['#fde68a', '#f59e0b'],
  platinum: ['#ccfbf1', '#5eead4'],
  diamond: ['#e0f2fe', '#60c5fa'],
  mythic: ['#f5d0fe', '#c084fc'],
} as const;
