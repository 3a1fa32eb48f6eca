import scenarios from '../../../e2e/scenarios/mail.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
