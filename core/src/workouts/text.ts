import { typedText } from '../api/text';
import { MAX_NOTE, MAX_WORKOUT_NAME } from './workout';

export const workoutNameSchema = typedText(MAX_WORKOUT_NAME);

export const noteSchema = typedText(MAX_NOTE);
