import scenarios from '../../../e2e/scenarios/corrections.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
