import scenarios from '../../../e2e/scenarios/confirm.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
