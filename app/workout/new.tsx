export { NewWorkoutScreen as default } from '@/components/workouts/workout-editor-screens';
