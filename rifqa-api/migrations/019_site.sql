-- Every column added here is shown on the public page.
ALTER TABLE associations
  ADD english_name text,
  ADD english_profile_md text,
  ADD licence_number text,
  ADD contact_email text,
  ADD contact_phone text,
  ADD website_url text,
  ADD address text,
  ADD logo_file_id uuid,
  ADD FOREIGN KEY (id, logo_file_id) REFERENCES files;
