import { sql, type Kysely } from 'kysely';

const GARMENTS_BEFORE = 19;
const ADDED = ['warm-socks', 'light-gloves', 'headband', 'face-cover'];

/** Riders who owned everything own these too. For the others they are unticked, and new. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; preferences: string }>`
    select id, preferences from users`.execute(db);
  for (const { id, preferences } of rows) {
    const stored = JSON.parse(preferences) as { ownedItems: string[] };
    const added =
      stored.ownedItems.length === GARMENTS_BEFORE
        ? { ownedItems: [...stored.ownedItems, ...ADDED] }
        : { newItems: ADDED };
    const upgraded = JSON.stringify({ ...stored, ...added });
    await sql`update users set preferences = ${upgraded} where id = ${id}`.execute(db);
  }
}
