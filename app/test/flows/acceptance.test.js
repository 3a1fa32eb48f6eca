import scenarios from '../../../e2e/scenarios/acceptance.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
