import { back } from './data/back';
import { biceps } from './data/biceps';
import { calves } from './data/calves';
import { chest } from './data/chest';
import { core } from './data/core';
import { forearms } from './data/forearms';
import { glutes } from './data/glutes';
import { hamstrings } from './data/hamstrings';
import { quads } from './data/quads';
import { shoulders } from './data/shoulders';
import { triceps } from './data/triceps';
import { MUSCLES, type Exercise } from './exercise';

export interface BuiltInExercise extends Exercise {
  aliases: string[];
}

function build(): BuiltInExercise[] {
  const rows = { chest, back, shoulders, biceps, triceps, quads, hamstrings, glutes, calves, core, forearms };
  return MUSCLES.flatMap((primaryMuscle) =>
    rows[primaryMuscle]().map(([id, name, equipment, loadType, secondaryMuscles, ...aliases]) => ({
      id,
      name,
      primaryMuscle,
      secondaryMuscles,
      equipment,
      loadType,
      aliases,
    })),
  );
}

let all: BuiltInExercise[] | undefined;
let byId: Map<string, BuiltInExercise> | undefined;

/** The exercises that ship with the app, built on first use. */
export const catalogue = (): readonly BuiltInExercise[] => (all ??= build());

export function builtInExercise(id: string): BuiltInExercise | undefined {
  byId ??= new Map(catalogue().map((exercise) => [exercise.id, exercise]));
  return byId.get(id);
}
