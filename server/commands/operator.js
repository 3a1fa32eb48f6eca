import { readOperatorFile, writeOperatorFile } from '../operator/file.js';
import { findOperator, setOperator } from '../operator/queries.js';
import { TEMPLATE } from '../operator/template.js';
import { OperatorError } from '../operator-error.js';
import { readText } from './read-text.js';
import { withDatabase } from './with-database.js';

async function show(db) {
  const details = await findOperator(db);
  process.stdout.write(details ? writeOperatorFile(details) : TEMPLATE);
}

async function load(db, file) {
  const source = readText(file, 'Save it as UTF-8.');
  // A failed "operator show > FILE" leaves an empty file, and loading it would remove everything.
  if (!source.trim()) throw new OperatorError(`${file} is empty, so nothing was loaded.`);
  const { details, mistakes } = readOperatorFile(source);
  if (mistakes.length > 0) {
    throw new OperatorError([`Nothing was loaded from ${file}.`, ...mistakes].join('\n'));
  }
  await setOperator(db, details);
  console.log(
    details
      ? `Customers now see these details:\n\n${writeOperatorFile(details).trimEnd()}`
      : 'That file sets nothing, so customers now see no details.',
  );
}

export function addOperatorCommands(program) {
  const operator = program
    .command('operator')
    .description('manage your name, contact, terminals and what to bring');
  operator
    .command('show')
    .description('print the details as YAML, or a template if there are none')
    .action(withDatabase(show));
  operator
    .command('load')
    .description('replace the details')
    .argument('<file>', 'a YAML file like the one that "show" prints')
    .action(withDatabase(load));
}
