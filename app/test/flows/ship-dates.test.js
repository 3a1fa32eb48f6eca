import scenarios from '../../../e2e/scenarios/ship-dates.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
