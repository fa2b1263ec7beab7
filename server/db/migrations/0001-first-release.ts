import { type Migration, sql } from 'kysely';

const events = sql`
  create function announce(payloads text[]) returns void volatile language plpgsql as $$
  begin
    perform pg_notify('domelight', payload) from unnest(payloads) as payload;
  end $$;
`;

const facility = sql`
  -- One row. The lists are only ever replaced and read whole, and nothing may hold a key to them,
  -- since alarms and accounts outlive any configuration.
  create table facility (
    only_row boolean primary key default true check (only_row),
    revision uuid not null default gen_random_uuid(),
    name text not null,
    shift_minutes integer not null check (shift_minutes > 0),
    arrival_minutes integer not null check (arrival_minutes > 0),
    documentation_minutes integer not null check (documentation_minutes > 0),
    call_system_silence_seconds integer not null check (call_system_silence_seconds > 0),
    zones jsonb not null default '[]',
    alarm_types jsonb not null default '[]',
    escalation_rules jsonb not null default '[]',
    preset_notes jsonb not null default '[]',
    defer_reasons jsonb not null default '[]',
    defer_options jsonb not null default '[]'
  );
  insert into facility
    (name, shift_minutes, arrival_minutes, documentation_minutes, call_system_silence_seconds)
    values ('Domelight', 480, 10, 60, 90);

  -- Keeps the facility from changing until this transaction ends, and returns its revision. Any
  -- number of transactions can hold it at once. Being a function, it reads the revision after the
  -- wait for the lock, where a plain statement would read it from before.
  create function hold_facility() returns uuid volatile language plpgsql as $$
  begin
    perform pg_advisory_xact_lock_shared(hashtextextended('facility', 0));
    return (select revision from facility);
  end $$;

  create table call_system_link (
    only_row boolean primary key default true check (only_row),
    online boolean not null default false,
    last_heard_at timestamptz
  );
  insert into call_system_link default values;

  create table images (
    id text primary key,
    version text not null,
    picture bytea not null,
    thumbnail bytea not null
  );
  create index on images (version);
`;

const accounts = sql`
  create type user_role as enum ('caregiver', 'webUser');
  create type presence as enum ('offline', 'loggedIn', 'onDuty');

  create table users (
    id text primary key,
    revision bigint not null default 0,
    username text not null,
    password_hash text,
    display_name text not null,
    role user_role not null,
    color_hex text not null,
    zone_ids text[] not null,
    presence presence not null default 'offline',
    reachable boolean not null default false,
    last_seen_at timestamptz,
    removed_at timestamptz,
    check ((password_hash is null) = (removed_at is not null))
  );
  create unique index on users (username) where removed_at is null;
  create index on users using gin (zone_ids) with (fastupdate = off);

  create table sign_ins (
    id uuid primary key default gen_random_uuid(),
    token_hash bytea not null unique,
    user_id text not null references users,
    expires_at timestamptz not null,
    -- Set until a phone shows that it got this renewal, so a lost reply leaves nobody signed in.
    renews_id uuid references sign_ins on delete cascade
  );
  create index on sign_ins (renews_id);
  create index on sign_ins (user_id);
  create index on sign_ins (expires_at);

  create table failed_sign_ins (
    id bigint primary key generated always as identity,
    username_hash bytea not null,
    failed_at timestamptz not null
  );
  create index on failed_sign_ins (username_hash, failed_at);

  create table devices (
    push_token text primary key,
    sign_in_id uuid not null unique references sign_ins on delete cascade,
    platform text not null,
    updated_at timestamptz not null
  );

  -- One row for each server process that is listening for events.
  create table listeners (
    id bigint primary key generated always as identity,
    checked_at timestamptz not null
  );

  -- One row for each open socket.
  create table connections (
    socket_id text primary key,
    sign_in_id uuid not null references sign_ins on delete cascade,
    listener_id bigint not null references listeners on delete cascade
  );
  create index on connections (sign_in_id);
`;

const alarms = sql`
  create type alarm_source as enum ('callStation', 'pendant', 'staffAssist');
  create type alarm_status as enum
    ('open', 'accepted', 'deferred', 'escalated', 'completed', 'cancelled');
  create type cancel_reason as enum ('callSystem', 'sender', 'undocumented');

  create table alarms (
    id text primary key,
    revision integer not null,
    source_type alarm_source not null,
    type_id text not null,
    type_name text not null,
    type_color_hex text not null,
    icon text,
    priority smallint not null check (priority between 1 and 9),
    "deferrable" boolean not null,
    location text,
    zone_id text,
    audience_zone_ids text[] not null,
    resident_name text,
    image_id text,
    image_version text,
    raised_at timestamptz not null,
    raised_by text references users,
    raised_by_name text,
    message text,
    status alarm_status not null,
    escalation_level integer not null,
    wait_started_at timestamptz not null,
    due_at timestamptz,
    accepted_by text references users,
    accepted_by_name text,
    accepted_at timestamptz,
    deferred_until timestamptz,
    defer_reason_id text,
    defer_text text,
    cleared_at timestamptz,
    reset_received_at timestamptz,
    completed_at timestamptz,
    encounter_seconds bigint check (encounter_seconds >= 0),
    encounter_flagged boolean not null,
    cancelled_at timestamptz,
    cancel_reason cancel_reason,
    check (status <> 'accepted' or accepted_by is not null),
    check ((status = 'deferred') = (deferred_until is not null)),
    check ((status = 'completed') = (completed_at is not null)),
    check ((status = 'cancelled') = (cancelled_at is not null))
  );
  -- Finds both a report's range and, by null, the unfinished alarms.
  create index on alarms (coalesce(completed_at, cancelled_at), id);
  create index on alarms (due_at) where due_at is not null;

  -- What happened to an alarm after it was raised. Each kind has details of its own.
  create table alarm_timeline (
    alarm_id text not null references alarms,
    revision integer not null,
    at timestamptz not null,
    kind text not null,
    details jsonb not null,
    primary key (alarm_id, revision)
  );

  create table alarm_notes (
    id uuid primary key,
    alarm_id text not null references alarms,
    revision integer not null,
    author_id text not null references users,
    author_name text not null,
    preset_notes jsonb not null,
    custom_text text,
    created_at timestamptz not null,
    unique (alarm_id, revision)
  );
`;

const chat = sql`
  create table conversations (
    id text primary key,
    member_ids text[] not null check (cardinality(member_ids) >= 2),
    last_message_at timestamptz,
    expires_at timestamptz not null
  );
  create index on conversations using gin (member_ids);

  create table messages (
    id uuid primary key,
    position bigint not null generated always as identity,
    conversation_id text not null references conversations on delete cascade,
    sender_id text not null references users,
    sender_name text not null,
    body text not null,
    sent_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on messages (conversation_id, sent_at, position);
  create index on messages (expires_at);
`;

export const firstRelease: Migration = {
  async up(db) {
    for (const part of [events, facility, accounts, alarms, chat]) await part.execute(db);
  },
};
