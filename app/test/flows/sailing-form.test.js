import scenarios from '../../../e2e/scenarios/sailing-form.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
