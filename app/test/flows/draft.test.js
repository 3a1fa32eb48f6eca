import scenarios from '../../../e2e/scenarios/draft.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
