import { eq, getTableName, type SQL, sql, type SQLWrapper, type Table } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { dataVersions } from '../schema';
import type { Db } from './connect';
import type { Placeholders } from './placeholders';
import { definePreparedQuery, select } from './prepared';
import { subquery } from './sql';

/** A value that changes with every committed write to the company's rows of `table`, which needs a trigger that calls `set_data_version`. */
export function selectDataVersion(table: Table, companyId: SQLWrapper | string): SQL<string> {
  return subquery(sql`
    select coalesce(max(version), '') from data_versions where company_id = ${companyId} and table_name = ${getTableName(table)}`);
}

const queryVersions = definePreparedQuery(({ companyId }: Placeholders<{ companyId: string }>) =>
  select({ table_name: dataVersions.table_name, version: dataVersions.version })
    .from(dataVersions)
    .where(eq(dataVersions.company_id, companyId)),
);

/** The combined version of `tables`. For one table it equals `selectDataVersion`. */
export async function readDataVersion(db: Db, tables: Table[], companyId: string): Promise<string> {
  const rows = await queryVersions(db, { companyId });
  return tables.map((table) => rows.find((row) => row.table_name === getTableName(table))?.version).join();
}

export interface CacheEntry<Value> {
  version: string;
  value: Promise<Value>;
}

/**
 * A per-process cache with one value per key, usually a company id. It is never stale, because each request reads the current version
 * from PostgreSQL first and a value is loaded only after its version was read.
 */
export class VersionedCache<Value> {
  private readonly entries: LRUCache<string, CacheEntry<Value>>;

  /** `maxSize` bounds the sum of `getSize` over the cached values. */
  constructor(
    maxSize: number,
    private readonly getSize: (value: Value) => number = () => 1,
  ) {
    this.entries = new LRUCache({ maxSize });
  }

  /** Concurrent calls with the same `version` share one `load`, which receives the entry that it replaces. */
  async getOrLoad(
    key: string,
    version: string,
    load: (previous?: CacheEntry<Value>) => Promise<Value>,
  ): Promise<Value> {
    const cached = this.entries.get(key);
    if (cached?.version === version) return cached.value;
    const value = load(cached);
    const isCurrent = (): boolean => this.entries.peek(key)?.value === value;
    this.entries.set(key, { version, value }, { size: 1 });
    try {
      const size = this.getSize(await value);
      if (isCurrent()) this.entries.set(key, { version, value }, { size });
    } catch (error) {
      if (isCurrent()) this.entries.delete(key);
      throw error;
    }
    return value;
  }
}
