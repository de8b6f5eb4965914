import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index transactions_search;
    drop function get_search_terms;

    -- Starts every search term, so that a search reads the matches of one wallet and one week at a time. The week
    -- comes first, which confines new entries to a small part of the index.
    create function get_search_prefix(wallet_id uuid, created_at timestamptz) returns text
    language sql immutable parallel safe
    return to_hex(floor(date_part('epoch', created_at - timestamptz 'epoch') / 604800)::integer)
      || left(wallet_id::text, 8);

    -- Returns the words of content in lower case and without accents, each after prefix. Letters, digits and emoji
    -- form words, in any database locale.
    create function get_search_terms(prefix text, content text) returns text[]
    language plpgsql immutable parallel safe as $$
    begin
      return array(
        select prefix || left(word, 40)
        from regexp_split_to_table(
          lower(regexp_replace(normalize(content, nfkd), '[\\u0300-\\u036f\\ufe0f]', '', 'g')),
          '[^a-z0-9\\u00c0-\\u1fff\\u2070-\\U0010ffff]+'
        ) as word
        where word <> ''
      );
    end $$;

    -- With fastupdate, a search would read the whole pending list once per week of history.
    create index transactions_search on transactions using gin (
      array_to_tsvector(get_search_terms(
        get_search_prefix(wallet_id, created_at),
        counterparty || ' ' || coalesce(counterparty_username, '') || ' ' || note
      ))
    ) with (fastupdate = off);
  `.execute(database);
}
