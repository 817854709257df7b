-- Up Migration
CREATE INDEX deal_whole_sale ON deal (pnu) WHERE deal_type = 'sale' AND property_type < 'apartment' AND on_map;

-- Derived: a whole property bought and sold again. It takes the id of the later sale.
CREATE TABLE theme_case (
  id code PRIMARY KEY,
  pnu code NOT NULL,
  kind text NOT NULL CHECK (kind IN ('exit', 'loss')),
  property_type property_type NOT NULL,
  land_area_m2 double precision NOT NULL,
  purchase_date date NOT NULL,
  purchase_won bigint NOT NULL,
  build_cost_won bigint NOT NULL,
  rebuild jsonb,
  sale_date date NOT NULL,
  sale_won bigint NOT NULL,
  profit_won bigint NOT NULL
);
CREATE INDEX theme_case_pnu ON theme_case (pnu);
CREATE INDEX theme_case_sale ON theme_case (sale_date DESC, id DESC) INCLUDE (kind);

CREATE TABLE theme_case_year (
  year smallint,
  kind text,
  cases integer NOT NULL,
  PRIMARY KEY (year, kind)
);
