import { createTemporaryDatabase, dropDatabase } from '@wallet/dev/database/manage-databases.ts';
import { createLogger } from '../src/create-logger.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl, createLogger('error'));
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
