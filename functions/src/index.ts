import { createFunctions } from './createFunctions';
import { productionDependencies, smtpUrlSecret } from './productionDependencies';

module.exports = createFunctions(productionDependencies, [smtpUrlSecret]);
