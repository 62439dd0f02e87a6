CREATE TABLE "job_changes" (
	"company_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "job_changes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"version" text NOT NULL,
	CONSTRAINT "job_changes_company_id_seq_pk" PRIMARY KEY("company_id","seq")
);
--> statement-breakpoint
DROP INDEX "search_postings_block_term_index";--> statement-breakpoint
ALTER TABLE "search_postings" DROP COLUMN "people";--> statement-breakpoint
ALTER TABLE "search_postings" RENAME COLUMN "bits" TO "bitmap";--> statement-breakpoint
ALTER TABLE "search_postings" ALTER COLUMN "bitmap" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "search_postings" ADD COLUMN "offsets" "bytea";--> statement-breakpoint
-- Stores a 4 KB bitmap uncompressed in its row. Compressing it costs more than all the rest of a read or a write.
ALTER TABLE search_postings SET (toast_tuple_target = 8160);
--> statement-breakpoint
UPDATE search_postings SET bitmap = NULL, offsets = sparse.offsets
FROM (
  SELECT term COLLATE "C", seq / 32768 AS block, string_agg(int2send((seq % 32768)::int2), '') AS offsets
  FROM search_people, unnest(terms) term GROUP BY 1, 2 HAVING count(*) <= 500
) sparse
WHERE (search_postings.term, search_postings.block) = (sparse.term, sparse.block);
--> statement-breakpoint
-- Rewrites the remaining bitmaps without compression.
UPDATE search_postings SET bitmap = bitmap | bitmap WHERE bitmap IS NOT NULL;
--> statement-breakpoint
-- Triggers fire in the order of their names, so this runs after bump_data_version and under its lock.
CREATE FUNCTION record_job_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO job_changes (company_id, job_id, version)
  SELECT company_id, coalesce(NEW.id, OLD.id), version FROM data_versions
  WHERE company_id = coalesce(NEW.company_id, OLD.company_id) AND table_name = 'jobs';
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER record_job_change AFTER INSERT OR UPDATE OR DELETE ON jobs
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_job_change();
--> statement-breakpoint
CREATE TABLE "daily_hours" (
	"company_id" uuid NOT NULL,
	"work_date" date NOT NULL,
	"status" "entry_status" NOT NULL,
	"hours" numeric NOT NULL
);
--> statement-breakpoint
CREATE INDEX "daily_hours_company_id_work_date_index" ON "daily_hours" USING btree ("company_id","work_date");
--> statement-breakpoint
CREATE FUNCTION record_daily_hours() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changes daily_hours[] := '{}';
BEGIN
  IF TG_OP <> 'DELETE' THEN
    changes := changes || array(
      SELECT (company_id, work_date, status, sum(hours))::daily_hours FROM new_entries
      WHERE status IN ('submitted', 'approved') GROUP BY company_id, work_date, status);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    changes := changes || array(
      SELECT (company_id, work_date, status, -sum(hours))::daily_hours FROM old_entries
      WHERE status IN ('submitted', 'approved') GROUP BY company_id, work_date, status);
  END IF;
  IF cardinality(changes) > 0 THEN
    INSERT INTO daily_hours (company_id, work_date, status, hours)
    SELECT company_id, work_date, status, sum(hours) FROM unnest(changes) GROUP BY 1, 2, 3 HAVING sum(hours) <> 0;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_inserted_hours AFTER INSERT ON time_entries
REFERENCING NEW TABLE AS new_entries EXECUTE FUNCTION record_daily_hours();
--> statement-breakpoint
CREATE TRIGGER record_updated_hours AFTER UPDATE ON time_entries
REFERENCING OLD TABLE AS old_entries NEW TABLE AS new_entries EXECUTE FUNCTION record_daily_hours();
--> statement-breakpoint
CREATE TRIGGER record_deleted_hours AFTER DELETE ON time_entries
REFERENCING OLD TABLE AS old_entries EXECUTE FUNCTION record_daily_hours();
--> statement-breakpoint
INSERT INTO daily_hours (company_id, work_date, status, hours)
SELECT company_id, work_date, status, sum(hours) FROM time_entries
WHERE status IN ('submitted', 'approved') GROUP BY 1, 2, 3;
--> statement-breakpoint
CREATE INDEX "events_pool_id_starts_at_id_index" ON "events" USING btree ("pool_id","starts_at","id");
