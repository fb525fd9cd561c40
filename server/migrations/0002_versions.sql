-- A trigger raises the version, so that a write by the web platform counts too.
CREATE FUNCTION raise_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW IS DISTINCT FROM OLD THEN
    NEW.version := OLD.version + 1;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  versioned text;
BEGIN
  FOR versioned IN
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'version'
  LOOP
    EXECUTE format(
      'CREATE TRIGGER raise_version BEFORE UPDATE ON %I FOR EACH ROW EXECUTE FUNCTION raise_version()',
      versioned
    );
  END LOOP;
END $$;
