import scenarios from '../../../e2e/scenarios/stray-taps.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
