import { sql } from 'kysely';
import { query } from './query.js';

/**
 * Declares a query that leaves `$.user_id` only the `count` rows of `table` that expire last, of
 * those that are `among` a condition.
 */
export const keepNewest = (table, count, among = sql`1 = 1`) =>
  query((qb, $) => {
    const own = (rows) => rows.where('user_id', '=', $.user_id).where(among);
    const oldestKept = own(qb.selectFrom(table))
      .select('expires_at')
      .orderBy('expires_at', 'desc')
      .limit(sql.lit(1))
      .offset(sql.lit(count - 1));
    return own(qb.deleteFrom(table)).where('expires_at', '<', oldestKept);
  });
