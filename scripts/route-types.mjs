// Generates the types of the app's routes, which the type check holds every link to.
import { runExpo } from './run.mjs';

runExpo('customize', 'tsconfig.json');
