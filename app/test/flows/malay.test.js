import scenarios from '../../../e2e/scenarios/malay.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
