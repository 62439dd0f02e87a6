import { locateDatabase, query } from '../../tools/postgres';

interface DevDatabase {
  url: string;
  seedOnce(seed: () => Promise<void>): Promise<void>;
}

/** A table of this name stands while the demo data is half written, so that an interrupted start begins again. */
const SEEDING = 'seeding_under_way';

export async function openDevDatabase(name: string, reset = false): Promise<DevDatabase> {
  const dev = await locateDatabase(name);
  const wasInterrupted = async (): Promise<boolean> =>
    (await query(dev.url, 'select from pg_tables where tablename = $1', [SEEDING])).length > 0;

  const isFresh = reset || !(await dev.exists()) || (await wasInterrupted());
  if (isFresh) {
    await dev.drop();
    await dev.create();
    await query(dev.url, `create table ${SEEDING} ()`);
  }
  return {
    url: dev.url,
    async seedOnce(seed) {
      if (!isFresh) return;
      console.log('Writing the demo data…');
      await seed();
      await query(dev.url, `drop table ${SEEDING}`);
    },
  };
}
