import scenarios from '../../../e2e/scenarios/news.js';
import { phoneTests } from '../support/onPhone';

phoneTests(scenarios);
