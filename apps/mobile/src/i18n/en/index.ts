<<<<<<< Updated upstream
export { account } from './account';
=======
export { ai } from './ai';
>>>>>>> Stashed changes
export { baby } from './baby';
export { common } from './common';
export { exercises } from './exercises';
export { mood } from './mood';
export { nutrition } from './nutrition';
export { routines } from './routines';
export { sections } from './sections';
export { settings } from './settings';
export { sharing } from './sharing';
export { subjects } from './subjects';
export { weight } from './weight';
export { workouts } from './workouts';
