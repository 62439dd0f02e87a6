-- Whatever changes a person's fit or pools puts them on the search index's backlog.
CREATE FUNCTION note_changed_people() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_backlog (user_id) SELECT DISTINCT user_id FROM changed;
  RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  source text;
  event text;
BEGIN
  FOREACH source IN ARRAY ARRAY['profiles', 'skills', 'certifications', 'pool_members'] LOOP
    FOREACH event IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
      EXECUTE format(
        'CREATE TRIGGER search_after_%s AFTER %1$s ON %I REFERENCING %s TABLE AS changed EXECUTE FUNCTION note_changed_people()',
        event, source, CASE event WHEN 'delete' THEN 'OLD' ELSE 'NEW' END);
    END LOOP;
  END LOOP;
END $$;
--> statement-breakpoint
CREATE FUNCTION note_moved_person() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_backlog (user_id) VALUES (NEW.id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER search_after_move AFTER UPDATE OF city ON users
FOR EACH ROW WHEN (OLD.city <> NEW.city) EXECUTE FUNCTION note_moved_person();
