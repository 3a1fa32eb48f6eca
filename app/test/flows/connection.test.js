import scenarios from '../../../e2e/scenarios/connection.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
