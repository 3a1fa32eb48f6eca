import scenarios from '../../../e2e/scenarios/tracking.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
