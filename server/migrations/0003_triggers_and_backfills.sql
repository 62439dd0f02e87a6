-- The search terms for certifications and employers changed, so every profile is indexed again.
INSERT INTO search_backlog (user_id) SELECT user_id FROM profiles;
--> statement-breakpoint
-- Sets the company's version of the changed table to the transaction's id and start time. See VersionedCache.
CREATE FUNCTION bump_data_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Without this lock, two transactions that update several versions in different orders would deadlock.
  PERFORM pg_advisory_xact_lock(hashtext('shoal data versions'));
  INSERT INTO data_versions (company_id, table_name, version)
  VALUES (coalesce(NEW.company_id, OLD.company_id), TG_TABLE_NAME, concat(pg_current_xact_id(), ' ', now()))
  ON CONFLICT (company_id, table_name) DO UPDATE SET version = excluded.version
  WHERE data_versions.version <> excluded.version;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Deferred to the commit, so that a transaction takes the lock last and holds it briefly.
CREATE CONSTRAINT TRIGGER bump_data_version AFTER INSERT OR UPDATE OR DELETE ON jobs
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION bump_data_version();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER bump_data_version AFTER INSERT OR UPDATE OR DELETE ON assignments
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION bump_data_version();
