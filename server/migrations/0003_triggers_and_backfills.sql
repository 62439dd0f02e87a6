-- The search terms for certifications and employers changed, so every profile is indexed again.
INSERT INTO search_backlog (user_id) SELECT user_id FROM profiles;
