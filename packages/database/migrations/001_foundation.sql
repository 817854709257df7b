-- Up Migration
CREATE EXTENSION IF NOT EXISTS postgis;

-- Codes and ids sort by byte, so one dong is one range of any index that starts with a PNU.
CREATE DOMAIN code AS text COLLATE "C";

CREATE TYPE property_type AS ENUM (
  'detached', 'multiFamily', 'commercial', 'land', 'factory',
  'apartment', 'villa', 'officetel', 'knowledgeCenter', 'commercialUnit'
);
CREATE TYPE deal_type AS ENUM ('sale', 'jeonse', 'monthly');

-- Inlined by the planner into an index range. Any region prefix will do for the dong.
CREATE FUNCTION in_dong(pnu text, dong_code text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT pnu >= dong_code COLLATE "C" AND pnu < (dong_code || ':') COLLATE "C" $$;

-- One row. Its version moves with every load that changes anything.
CREATE TABLE publication (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  version uuid NOT NULL DEFAULT gen_random_uuid(),
  updated_at timestamptz,
  is_sample boolean NOT NULL DEFAULT false
);
INSERT INTO publication DEFAULT VALUES;

CREATE TABLE data_source (
  id code PRIMARY KEY,
  credit jsonb NOT NULL,
  data_date date,
  loaded_on date NOT NULL
);

-- Kept per dong, so that neither a load nor a request counts the whole country.
CREATE TABLE dong_summary (
  dong_code code PRIMARY KEY, -- '' stands for deals whose dong is unknown
  parcels integer NOT NULL,
  buildings integer NOT NULL,
  deals integer NOT NULL,
  canceled integer NOT NULL,
  reported integer NOT NULL,
  inferred integer NOT NULL,
  unplaced integer NOT NULL,
  off_map integer NOT NULL,
  marked_parcels integer NOT NULL,
  newest_contract_date date,
  center geometry(Point, 4326)
);
