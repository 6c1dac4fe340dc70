export { EditWorkoutScreen as default } from '@/components/workouts/workout-editor-screens';
