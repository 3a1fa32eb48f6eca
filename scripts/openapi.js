// Writes docs/openapi.json from the route schemas. A test fails when it is out of date.
import { writeFileSync } from 'node:fs';
import { OPENAPI_FILE, openApiText } from './described-api.js';

writeFileSync(OPENAPI_FILE, openApiText());
