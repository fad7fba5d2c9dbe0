import { emailSchema } from '../core/api/auth';
import { CommandError, runCommand } from './command';
import { createDatabase, createPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import { readDatabaseUrl } from './environment';
import { createLogger } from './logger';
import { grantOperatorRole } from './staff/staffMembers';

runCommand(async () => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email || process.argv.length > 3) {
    throw new CommandError(
      'Usage: npm run create-operator -- name@example.com',
    );
  }

  const pool = createPool(readDatabaseUrl(process.env), createLogger('warn'));
  const db = createDatabase(pool);
  await migrateDatabase(db);
  await db
    .transaction()
    .execute(transaction => grantOperatorRole(transaction, email));
  await db.destroy();
  console.log(`${email} is an operator and can sign in to the console.`);
});
