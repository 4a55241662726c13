import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table stations (
      id integer generated always as identity primary key,
      name text not null,
      lat double precision not null,
      lon double precision not null,
      elevation_m real not null,
      token_hash bytea not null unique,
      last_reading_at timestamptz
    );

    create table station_uploads (
      station_id integer not null references stations on delete cascade,
      time_ms bigint not null,
      temperature_c real,
      relative_humidity_pct real,
      wind_speed_kmh real,
      wind_gust_kmh real,
      daily_rain_mm real,
      piezo_daily_rain_mm real,
      primary key (station_id, time_ms)
    );

    create table station_hours (
      station_id integer not null references stations on delete cascade,
      time_ms bigint not null,
      temperature_c real,
      relative_humidity_pct real,
      precipitation_mm real,
      wind_speed_kmh real,
      wind_gust_kmh real,
      partial_variables text[] not null,
      primary key (station_id, time_ms)
    );
  `.execute(database);
}
