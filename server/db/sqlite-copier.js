// The program that sqlite-copy.js runs. Usage: node sqlite-copier.js DATABASE [NEW_FILE]
import Database from 'better-sqlite3';

const [path, target] = process.argv.slice(2);
try {
  const connection = new Database(path, { fileMustExist: true });
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  if (target) connection.prepare('vacuum into ?').run(target);
  else connection.exec('vacuum; pragma wal_checkpoint(truncate)');
  connection.close();
} catch ({ code, message }) {
  console.log(JSON.stringify({ code, message }));
  process.exitCode = 1;
}
