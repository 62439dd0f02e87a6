import { getTableName, type SQL, sql, type SQLWrapper, type Table } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from './connect';
import { only, subquery } from './sql';

/** A value that changes with every committed write to the company's rows of `table`, which needs the `bump_data_version` trigger. */
export function selectDataVersion(table: Table, companyId: SQLWrapper | string): SQL<string> {
  return subquery(sql`
    select coalesce(max(version), '') from data_versions where company_id = ${companyId} and table_name = ${getTableName(table)}`);
}

export async function readDataVersion(db: Db, table: Table, companyId: string): Promise<string> {
  const { rows } = await db.execute<{ version: string }>(
    sql`select ${selectDataVersion(table, companyId)} as version`,
  );
  return only(rows).version;
}

/**
 * A per-process cache with one value per company. It is never stale, because each request reads the current version
 * from PostgreSQL first and a value is loaded only after its version was read.
 */
export class VersionedCache<Value> {
  private readonly entries: LRUCache<string, { version: string; value: Promise<Value> }>;

  /** `maxSize` bounds the sum of `getSize` over the cached values. */
  constructor(
    maxSize: number,
    private readonly getSize: (value: Value) => number = () => 1,
  ) {
    this.entries = new LRUCache({ maxSize });
  }

  /** Concurrent calls with the same `version` share one `load`. */
  async getOrLoad(companyId: string, version: string, load: () => Promise<Value>): Promise<Value> {
    const cached = this.entries.get(companyId);
    if (cached?.version === version) return cached.value;
    const value = load();
    this.entries.set(companyId, { version, value }, { size: 1 });
    try {
      this.entries.set(companyId, { version, value }, { size: this.getSize(await value) });
    } catch (error) {
      this.entries.delete(companyId);
      throw error;
    }
    return value;
  }
}
