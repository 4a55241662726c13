import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table reports (
      public_id uuid primary key,
      observed_at timestamptz(3) not null,
      lat double precision not null,
      lon double precision not null,
      municipality text,
      category text not null,
      crop text not null,
      variety text,
      suspected_risk_code text,
      severity smallint not null check (severity between 1 and 3),
      note text not null
    );

    -- Finds the newest reports of an area that has many.
    create index reports_by_time on reports (observed_at, lat, lon);

    -- Finds all recent reports of an area with one index-only range scan per rounded latitude.
    create index reports_by_latitude on reports (lat, observed_at, lon)
      include (category, crop, suspected_risk_code, severity);

    create table report_photos (
      public_id uuid primary key references reports on delete cascade,
      jpeg bytea not null
    );

    create table report_receipts (
      local_id uuid primary key,
      server_id uuid not null unique,
      public_id uuid not null
    );

    create table daily_report_counts (
      date date not null,
      install_hash bytea not null,
      report_count smallint not null,
      primary key (date, install_hash)
    );

    create table daily_photo_totals (
      date date primary key,
      byte_count bigint not null
    );
  `.execute(database);
}
