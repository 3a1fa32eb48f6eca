import scenarios from '../../../e2e/scenarios/checked-fare.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
