export { TimerEditorScreen as default } from '@/features/routines/screens/timer-editor-screen';
