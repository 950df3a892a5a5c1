export const createTenancySql = `
-- Roles belong to the cluster, so another database may have created this one, even concurrently.
DO $$ BEGIN
  IF to_regrole('groundworks_tenant') IS NULL THEN CREATE ROLE groundworks_tenant NOLOGIN; END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

-- An owner that an administrator has already made a member needs no CREATEROLE.
DO $$ BEGIN
  SET LOCAL ROLE groundworks_tenant;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN GRANT groundworks_tenant TO CURRENT_USER;
END $$;

-- Restricts the tenant role to the rows of the company in app.company_id.
CREATE PROCEDURE enable_tenancy(table_name text) LANGUAGE plpgsql AS $$ BEGIN
  EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
  EXECUTE format(
    $policy$CREATE POLICY tenant_isolation ON %I TO groundworks_tenant
      USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid)$policy$, table_name);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %I TO groundworks_tenant', table_name);
END $$;

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL CHECK (company_id = id),
  name text NOT NULL,
  country text NOT NULL,
  time_zone text NOT NULL,
  created_at timestamptz NOT NULL
);
CALL enable_tenancy('companies');

CREATE TABLE sync_versions (
  company_id uuid PRIMARY KEY REFERENCES companies DEFERRABLE INITIALLY DEFERRED,
  version bigint NOT NULL,
  -- The version of each table's latest change, by table name. A pull skips the tables that it has already seen.
  table_versions jsonb NOT NULL DEFAULT '{}',
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
CALL enable_tenancy('sync_versions');

-- A null user_id means that the record was deleted. Otherwise that user lost access to it.
CREATE TABLE sync_tombstones (
  company_id uuid NOT NULL REFERENCES companies,
  table_name text NOT NULL,
  record_id uuid NOT NULL,
  user_id uuid,
  sync_version bigint NOT NULL DEFAULT current_setting('app.sync_version')::bigint
);
CREATE INDEX ON sync_tombstones (company_id, sync_version);
CREATE INDEX ON sync_tombstones (company_id, record_id) WHERE user_id IS NULL;
CALL enable_tenancy('sync_tombstones');

-- Fails outside a write transaction, where app.sync_version is not set.
CREATE FUNCTION stamp_sync_version() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  NEW.sync_version := current_setting('app.sync_version')::bigint;
  UPDATE sync_versions SET table_versions[TG_TABLE_NAME::text] = to_jsonb(NEW.sync_version)
  WHERE company_id = NEW.company_id AND table_versions[TG_TABLE_NAME::text] IS DISTINCT FROM to_jsonb(NEW.sync_version);
  RETURN NEW;
END $$;

CREATE FUNCTION insert_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  INSERT INTO sync_tombstones (company_id, table_name, record_id) VALUES (OLD.company_id, TG_TABLE_NAME, OLD.id);
  RETURN NULL;
END $$;

-- PostgreSQL delivers equal payloads of one transaction once.
CREATE FUNCTION notify_record_changes() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  PERFORM pg_notify('realtime', json_build_object(
    'type', 'event',
    'company_id', current_setting('app.company_id'),
    'event', json_build_object('channel', 'record_changes'))::text);
  RETURN NULL;
END $$;

-- A table that publishes its own realtime events passes notifies_company => false.
CREATE PROCEDURE enable_sync(table_name text, notifies_company boolean DEFAULT true) LANGUAGE plpgsql AS $$ BEGIN
  EXECUTE format('ALTER TABLE %I ADD COLUMN sync_version bigint NOT NULL DEFAULT 0', table_name);
  EXECUTE format('CREATE INDEX ON %I (company_id, sync_version)', table_name);
  EXECUTE format('CREATE TRIGGER stamp_sync_version BEFORE INSERT OR UPDATE ON %I
    FOR EACH ROW EXECUTE FUNCTION stamp_sync_version()', table_name);
  EXECUTE format('CREATE TRIGGER insert_tombstone AFTER DELETE ON %I
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone()', table_name);
  IF notifies_company THEN
    EXECUTE format('CREATE TRIGGER notify_record_changes AFTER INSERT OR UPDATE OR DELETE ON %I
      FOR EACH ROW EXECUTE FUNCTION notify_record_changes()', table_name);
  END IF;
END $$;
CALL enable_sync('companies');

-- The tenant role has no access to graphile-worker's schema.
CREATE FUNCTION enqueue_task(task_name text, payload json, task_key text, run_at timestamptz, max_attempts integer)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$ BEGIN
  PERFORM graphile_worker.add_job(task_name, payload, run_at => run_at, max_attempts => max_attempts, job_key => task_key);
END $$;
REVOKE EXECUTE ON FUNCTION enqueue_task FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_task TO groundworks_tenant;
`;
