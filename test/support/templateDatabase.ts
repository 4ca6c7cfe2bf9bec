import {openPool} from '../../server/src/db/database';
import {migrate} from '../../server/src/db/migrate';
import {createTestDatabase} from './database';

export default async () => {
  const template = await createTestDatabase();
  const db = openPool(template.url, 1);
  try {
    await migrate(db).finally(() => db.destroy());
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
};
