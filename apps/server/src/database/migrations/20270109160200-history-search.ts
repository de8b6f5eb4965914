import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Returns the words of content in lower case and without accents. Each starts with part of wallet_id, so that
    -- a search reads only that wallet's index entries. Letters, digits and emoji form words, in any database locale.
    create function get_search_terms(wallet_id uuid, content text) returns text[]
    language plpgsql immutable parallel safe as $$
    begin
      return array(
        select left(wallet_id::text, 8) || left(word, 40)
        from regexp_split_to_table(
          lower(regexp_replace(normalize(content, nfkd), '[\\u0300-\\u036f\\ufe0f]', '', 'g')),
          '[^a-z0-9\\u00c0-\\u1fff\\u2070-\\U0010ffff]+'
        ) as word
        where word <> ''
      );
    end $$;

    -- Every search reads the whole pending list, so that list is kept small.
    create index transactions_search on transactions using gin (
      array_to_tsvector(get_search_terms(wallet_id, counterparty || ' ' || coalesce(counterparty_username, '') || ' ' || note))
    ) with (gin_pending_list_limit = 256);
  `.execute(database);
}
