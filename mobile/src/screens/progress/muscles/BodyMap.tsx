import { MUSCLES, type Muscle } from '@rackmates/core/exercises/exercise';
import { MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import type { MuscleTally } from '@rackmates/core/progress/breakdown';
import Body, { type Slug } from 'react-native-body-highlighter';
import { Column, Row } from '../../../components/ui';
import { formatNames } from '../../../format/words';
import { useIsNarrow } from '../../../hooks/progress/useIsNarrow';
import { heatColors, palette } from '../../../theme';

const PARTS: Record<Muscle, Slug[]> = {
  chest: ['chest'],
  back: ['upper-back', 'lower-back', 'trapezius'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  quads: ['quadriceps'],
  hamstrings: ['hamstring'],
  glutes: ['gluteal'],
  calves: ['calves'],
  core: ['abs', 'obliques'],
  forearms: ['forearm'],
};

// Listed because the figure's own greys win over its `defaultFill`.
const NEVER_SHADED: Slug[] = [
  'head',
  'hair',
  'neck',
  'hands',
  'adductors',
  'knees',
  'tibialis',
  'ankles',
  'feet',
];
const SIDES = ['front', 'back'] as const;

export const heatColor = (heat: number): string => heatColors[heat - 1] ?? palette.field;

interface BodyMapProps {
  periodName: string;
  /** Ranked. */
  muscles: readonly MuscleTally[];
  onOpen: (muscle: Muscle) => void;
}

export function BodyMap({ periodName, muscles, onOpen }: BodyMapProps) {
  const scale = useIsNarrow() ? 0.62 : 0.72;
  const trained = muscles.filter(({ sets }) => sets > 0).map(({ muscle }) => MUSCLE_LABELS[muscle]);
  const summary =
    trained.length > 0 ? `Most trained: ${formatNames(trained.slice(0, 3))}` : 'Nothing trained';
  const parts = [
    ...muscles.flatMap(({ muscle, heat }) => PARTS[muscle].map((slug) => ({ slug, color: heatColor(heat) }))),
    ...NEVER_SHADED.map((slug) => ({ slug, color: heatColor(0) })),
  ];
  const openPart = ({ slug }: { slug?: Slug }) => {
    const muscle = MUSCLES.find((each) => slug && PARTS[each].includes(slug));
    if (muscle) onOpen(muscle);
  };
  return (
    <Row accessible role="img" aria-label={`Muscle heatmap, ${periodName}. ${summary}`} centered>
      {SIDES.map((side) => (
        <Column key={side} aria-hidden grow centered>
          <Body side={side} data={parts} scale={scale} border="none" onBodyPartPress={openPart} />
        </Column>
      ))}
    </Row>
  );
}
