import scenarios from '../../../e2e/scenarios/staff.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
