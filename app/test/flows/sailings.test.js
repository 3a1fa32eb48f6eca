import scenarios from '../../../e2e/scenarios/sailings.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
