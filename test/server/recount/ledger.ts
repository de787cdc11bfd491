// A plain account of what each lifter uploaded, and the scores that follow from it. It shares no code with the server.

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

export function createLedger() {
  const workouts = new Map();
  const countedOf = (userId) =>
    [...workouts.values()].filter(
      (workout) => workout.userId === userId && !workout.imported && workout.state !== 'discarded',
    );
  const sessionsOf = (userId) =>
    countedOf(userId).filter(({ state, sets }) => state === 'finished' && sets.length > 0);

  return {
    /** A time in the future counts as the time at which it first arrived. */
    note(userId, workout, now) {
      const arrivals = workouts.get(workout.id)?.arrivals ?? {};
      const counted = (name, time) => time && Math.min(time, (arrivals[name] ??= now));
      workouts.set(workout.id, {
        ...workout,
        userId,
        arrivals,
        start: counted('start', workout.startedAt),
        end: counted('end', workout.endedAt),
        sets: workout.sets
          .filter((set) => set.completedAt)
          .map((set) => ({ ...set, at: counted(set.id, set.completedAt) })),
      });
    },

    forget: (workoutId) => workouts.delete(workoutId),

    score(userId, { metric, muscle, startAt, endAt }, muscleOf) {
      const isInside = (time) => startAt <= time && time < endAt;
      if (metric === 'sessions') return sessionsOf(userId).filter(({ end }) => isInside(end)).length;
      const sets = countedOf(userId).flatMap((workout) => workout.sets);
      const scoring = sets.filter(
        ({ at, exerciseId }) => isInside(at) && (!muscle || muscleOf[exerciseId] === muscle),
      );
      return sum(scoring.map(({ reps, weightKg }) => reps * weightKg));
    },

    xp: (userId, startsInside) =>
      sum(
        sessionsOf(userId)
          .filter(({ start }) => startsInside(start))
          .map(({ sets }) => 50 + sets.length),
      ),
  };
}

export const rankAmong = (scores: number[], index: number) =>
  1 + scores.filter((score) => score > scores[index]).length;
