import scenarios from '../../../e2e/scenarios/ship-choice.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
