import scenarios from '../../../e2e/scenarios/size-and-fare.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
