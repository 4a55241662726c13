import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table weather_cells (
      id text primary key,
      elevation_m real,
      forecast_issued_at timestamptz,
      dust_fetched_at timestamptz,
      history_fetched_at timestamptz,
      last_used_at timestamptz not null
    );

    create type weather_quality as enum ('provisional', 'fallback', 'archive', 'analysis');

    create table weather_days (
      cell_id text not null references weather_cells on delete cascade,
      utc_date date not null,
      quality weather_quality not null,
      is_ai boolean[],
      temperature_c real[],
      relative_humidity_pct real[],
      precipitation_mm real[],
      wind_speed_kmh real[],
      wind_gust_kmh real[],
      cloud_cover_pct real[],
      cape_jper_kg real[],
      weather_code real[],
      freezing_level_m real[],
      dust_ug_per_m3 real[],
      numeric_temperature_c real[],
      numeric_precipitation_mm real[],
      primary key (cell_id, utc_date)
    );

    create function coalesce_elements(preferred anyarray, fallback anyarray) returns anyarray
    language sql immutable as $$
      select case
        when preferred is null or fallback is null then coalesce(preferred, fallback)
        else array(
          select coalesce(preferred[index], fallback[index])
          from generate_subscripts(preferred, 1) as index
          order by index
        )
      end
    $$;

    create table quota_counters (
      name text not null,
      expires_at timestamptz not null,
      call_count double precision not null,
      primary key (name, expires_at)
    );
  `.execute(database);
}
