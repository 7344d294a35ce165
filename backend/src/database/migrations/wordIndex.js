// SQLite only: PostgreSQL's own trigram index is an extension, which not every operator may install.
// The indexes start empty, and database/wordIndex.js fills them.
export async function wordIndex({ engine, table, run }) {
  if (engine !== 'sqlite') return;
  await table('wordIndexProgress', { source: 'text primary key', lastRowid: 'integer not null' });

  for (const source of ['cases', 'rooms', 'users']) {
    const index = `wordIndex_${source}`;
    await run(
      `create virtual table ${index} using fts5 (text, content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
    );
    await run(`create virtual table ${index}_trigrams using fts5vocab (${index}, instance)`);
    // Otherwise an erased text would only be marked as gone.
    await run(`insert into ${index} (${index}, rank) values ('secure-delete', 1)`);
    await run(`insert into "wordIndexProgress" values ('${source}', 0)`);
    await run(`
      create trigger ${index}_change after update of "searchText" on ${source}
      when new."searchText" <> old."searchText"
        and old.rowid <= (select "lastRowid" from "wordIndexProgress" where source = '${source}')
      begin
        insert into ${index} (${index}, rowid, text) values ('delete', old.rowid, old."searchText" || '  ');
        insert into ${index} (rowid, text) values (new.rowid, new."searchText" || '  ');
      end`);
  }
}
