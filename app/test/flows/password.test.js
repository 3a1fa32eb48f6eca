import scenarios from '../../../e2e/scenarios/password.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
