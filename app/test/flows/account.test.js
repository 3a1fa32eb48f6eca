import scenarios from '../../../e2e/scenarios/account.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
