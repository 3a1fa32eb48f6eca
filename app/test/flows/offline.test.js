import scenarios from '../../../e2e/scenarios/offline.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
