ALTER TABLE leave_requests ADD CONSTRAINT leave_requests_no_overlap
  EXCLUDE USING gist (fleet_id WITH =, driver_member_id WITH =, daterange("start", "end", '[]') WITH &&)
  WHERE (status <> 'rejected');
