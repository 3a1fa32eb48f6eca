import scenarios from '../../../e2e/scenarios/vehicle.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
