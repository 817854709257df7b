-- Up Migration

-- A stored figure's period can lag behind the year that the figure covers. greatest() settles leap days.
UPDATE zone_market SET (price, investment) = (
  SELECT jsonb_set(price, '{period}', period), jsonb_set(investment, '{period}', period)
  FROM jsonb_build_object('to', window_end,
    'from', greatest((window_end - interval '1 year')::date + 1, (window_end + 1 - interval '1 year')::date)) AS period);
