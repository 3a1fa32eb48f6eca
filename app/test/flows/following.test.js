import scenarios from '../../../e2e/scenarios/following.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
