import { createFunctions } from '@functions/createFunctions';
import { devDependencies } from './devDependencies';

module.exports = createFunctions(devDependencies);
