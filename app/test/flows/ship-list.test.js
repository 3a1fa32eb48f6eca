import scenarios from '../../../e2e/scenarios/ship-list.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
