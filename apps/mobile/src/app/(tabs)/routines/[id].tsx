export { RoutineEditorScreen as default } from '@/features/routines/screens/routine-editor-screen';
