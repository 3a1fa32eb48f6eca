import scenarios from '../../../e2e/scenarios/counter.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
