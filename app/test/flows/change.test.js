import scenarios from '../../../e2e/scenarios/change.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
