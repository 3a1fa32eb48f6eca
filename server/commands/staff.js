import { addStaff, removeStaff } from '../accounts/staff.js';
import { listStaff } from '../accounts/users.js';
import * as parse from './arguments.js';
import { printTable } from './table.js';
import { withDatabase } from './with-database.js';

async function add(db, email, { name, phone }) {
  const password = await addStaff(db, { email, full_name: name, phone });
  console.log(`Added ${email} as staff. The password is shown only this once:\n${password}`);
}

async function list(db) {
  const staff = await listStaff(db);
  if (staff.length === 0) return console.log('There are no staff accounts yet.');
  const rows = staff.map(({ email, full_name, phone }) => [email, full_name, phone]);
  printTable([['e-mail', 'name', 'phone'], ...rows]);
}

async function remove(db, email) {
  await removeStaff(db, email);
  console.log(`Removed ${email} and ended their sessions. Their name stays on what they entered.`);
}

export function addStaffCommands(program) {
  const staff = program.command('staff').description('manage staff accounts');
  staff
    .command('add')
    .description('create a staff account and print its password')
    .argument('<email>', 'their sign-in', parse.email)
    .requiredOption('--name <name>', 'their full name', parse.name)
    .requiredOption('--phone <phone>', 'their Malaysian mobile number', parse.phone)
    .action(withDatabase(add));
  staff.command('list').description('list staff accounts').action(withDatabase(list));
  staff
    .command('remove')
    .description('remove a staff account; its entries keep the name')
    .argument('<email>', 'their sign-in', parse.email)
    .action(withDatabase(remove));
}
