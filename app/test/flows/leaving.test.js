import scenarios from '../../../e2e/scenarios/leaving.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
