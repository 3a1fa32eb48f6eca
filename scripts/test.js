import { runTests } from './run-tests.js';

process.exitCode = runTests(process.argv.slice(2));
